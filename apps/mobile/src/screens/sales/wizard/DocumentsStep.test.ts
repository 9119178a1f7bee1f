import { flushTimers, pressControl, renderApp, restartApp } from "@cotalume/fakes/app";
import { pdfBytes, photoBytes } from "@cotalume/fakes/fixtures/sales";
import { createSellerDevice, loadStoredSales, storeLocalSale } from "@cotalume/fakes/sales";
import { screen } from "@testing-library/react-native";

function buildDocument(id, kind) {
  return { id, kind, mime: "image/jpeg", sizeBytes: 421_888, isUploaded: false };
}

/** By default the draft lacks only the proof of address. */
async function openDocumentsStep(overrides = {}) {
  const device = createSellerDevice();
  await storeLocalSale(device, {
    status: "draft",
    step: "documents",
    documents: [buildDocument("front", "id_front")],
    ...overrides,
  });
  await renderApp(device);
  await pressControl("Rascunhos: 1");
  await pressControl(/Joana Prado/);
  await pressControl("Continuar a venda");
  await flushTimers();
  return device;
}

async function listStoredDocuments(device) {
  await flushTimers();
  const [draft] = await loadStoredSales(device);
  return draft.documents;
}

test("a missing required document blocks the next step", async () => {
  await openDocumentsStep();

  await pressControl("Continuar");

  expect(await screen.findByText("Anexe este documento para continuar.")).toBeOnTheScreen();
});

test("a denied camera offers a file instead", async () => {
  const device = await openDocumentsStep();
  device.documentPicker.pickDocument.mockImplementation(async (source) =>
    source === "camera" ? { status: "cameraDenied" } : { status: "picked", bytes: pdfBytes },
  );

  await pressControl("Fotografar");
  await screen.findByText(/não tem acesso à câmera/);
  await pressControl(/Escolher PDF/);

  expect((await listStoredDocuments(device))[1]).toMatchObject({ kind: "address_proof", mime: "application/pdf" });
});

test("a denied camera leads to the phone's settings", async () => {
  const device = await openDocumentsStep();
  device.documentPicker.pickDocument.mockResolvedValue({ status: "cameraDenied" });

  await pressControl("Fotografar");
  await pressControl("Abrir ajustes do aparelho");

  expect(device.documentPicker.openCameraSettings).toHaveBeenCalled();
});

test.each([
  ["an oversized file", async () => ({ status: "tooLarge" }), /passa de 10 MB/],
  ["content of another type", async () => ({ status: "picked", bytes: Uint8Array.of(1, 2, 3) }), /precisa ser JPEG/],
  ["a failure of the picker", () => Promise.reject(new Error("no camera app")), /Não foi possível anexar/],
])("explains %s and attaches nothing", async (_name, pickDocument, expectedMessage) => {
  const device = await openDocumentsStep();
  device.documentPicker.pickDocument.mockImplementation(pickDocument);

  await pressControl("Fotografar");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(await listStoredDocuments(device)).toHaveLength(1);
});

test("a retake replaces the document", async () => {
  const device = await openDocumentsStep();

  await pressControl("Refazer: RG ou CNH, frente");
  await pressControl("Tirar uma foto");

  expect(await listStoredDocuments(device)).toMatchObject([{ kind: "id_front", sizeBytes: photoBytes.length }]);
});

test("a cancelled retake keeps the document", async () => {
  const device = await openDocumentsStep();
  device.documentPicker.pickDocument.mockResolvedValue({ status: "cancelled" });

  await pressControl("Refazer: RG ou CNH, frente");
  await pressControl("Tirar uma foto");

  expect(await listStoredDocuments(device)).toMatchObject([{ id: "front" }]);
});

test("a removed document leaves no file", async () => {
  const device = await openDocumentsStep();

  await pressControl("Remover: RG ou CNH, frente");
  await pressControl("Remover");
  await flushTimers();

  expect([...device.fileStorage.files, ...device.temporaryFiles.files]).toEqual([]);
});

test("a photo taken while Android killed the app is attached at the next start", async () => {
  const device = await openDocumentsStep();
  device.documentPicker.pickDocument.mockReturnValue(new Promise(() => undefined));
  await pressControl("Fotografar");
  await flushTimers();
  device.documentPicker.recoverPendingPhoto.mockResolvedValue({ status: "picked", bytes: photoBytes });

  await restartApp(device);

  expect(await listStoredDocuments(device)).toMatchObject([{ kind: "id_front" }, { kind: "address_proof" }]);
});

test("offers no field for an eleventh document", async () => {
  await openDocumentsStep({
    documents: Array.from({ length: 7 }, (_, index) => buildDocument(`other-${index}`, "other")),
  });

  expect(screen.getByRole("button", { name: /Opcional/ })).toHaveTextContent(/verso/);
});

test("shows the server's refusal under its document", async () => {
  await openDocumentsStep({ refusal: { code: "document_too_large", documentId: "front" } });

  expect(screen.getByText(/^O arquivo passa de 10 MB/)).toBeOnTheScreen();
});

test("the preview shows the decrypted photo", async () => {
  const device = await openDocumentsStep();

  await pressControl(/Foto · 412 KB/);

  const { uri } = (await screen.findByLabelText("RG ou CNH, frente")).props.source;
  expect(device.temporaryFiles.files.get(uri)).toEqual(photoBytes);
});
