import { flushTimers, pressControl, renderApp } from "@cotalume/fakes/app";
import { buildPage } from "@cotalume/fakes/fixtures/pagination";
import { buildSale, pdfBytes, uploadedDocument } from "@cotalume/fakes/fixtures/sales";
import { createSellerDevice, loadStoredSales, storeLocalSale } from "@cotalume/fakes/sales";
import { act, screen } from "@testing-library/react-native";

async function openSale(device) {
  await renderApp(device);
  await pressControl("Vendas", "tab");
  await pressControl(/Joana Prado/);
  await screen.findByText("Envio à administradora");
  return device;
}

function openSubmittedSale(overrides) {
  const device = createSellerDevice();
  device.api.setResponse("listSales", buildPage([buildSale(overrides)]));
  device.api.setResponse("getSale", buildSale(overrides));
  return openSale(device);
}

async function openLocalSale(status) {
  const device = createSellerDevice();
  device.api.setTimeout("submitSale");
  await storeLocalSale(device, { status });
  return openSale(device);
}

test("shows a rejection and its reason live", async () => {
  const device = await openSubmittedSale();
  const rejection = { status: "rejected", decidedAt: "2027-01-08T15:00:00Z", rejectReason: "Comprovante ilegível." };
  device.api.setResponse("getSale", buildSale(rejection));

  await act(() => device.liveUpdates.handlers.onInvalidate(["sales"]));

  expect(await screen.findByText(/Comprovante ilegível/)).toBeOnTheScreen();
});

test("a failed e-mail can be sent again", async () => {
  const device = await openSubmittedSale({ emailStatus: "failed", emailSentAt: null });
  await screen.findByText("O e-mail não foi enviado");
  device.api.setResponse("resendSaleEmail", buildSale());
  device.api.setResponse("getSale", buildSale());

  await pressControl("Reenviar e-mail");

  expect(await screen.findByText("E-mail enviado")).toBeOnTheScreen();
});

describe("a submitted PDF", () => {
  async function openPreview() {
    const device = await openSubmittedSale({ documents: [{ ...uploadedDocument, mime: "application/pdf" }] });
    device.api.setResponse("downloadDocument", pdfBytes.buffer);
    await pressControl(/PDF · 412 KB/);
    await pressControl("Abrir PDF");
    return device.temporaryFiles;
  }

  test("opens in the system's viewer", async () => {
    const { files, openFile } = await openPreview();

    expect(files.get(openFile.mock.lastCall[0])).toEqual(pdfBytes);
  });

  test("leaves no temporary file after its preview", async () => {
    const { files } = await openPreview();

    await pressControl("Fechar");
    await flushTimers();

    expect(files.size).toBe(0);
  });
});

test("a queued sale can be neither edited nor discarded", async () => {
  await openLocalSale("pending_sync");

  expect(screen.queryByRole("button", { name: /Continuar a venda|Descartar/ })).not.toBeOnTheScreen();
});

test("a discarded draft leaves nothing on the phone", async () => {
  const device = await openLocalSale("draft");

  await pressControl("Descartar rascunho");
  await pressControl("Descartar");

  await screen.findByText("Nenhuma venda ainda");
  expect(device.fileStorage.files.size).toBe(0);
  expect(await loadStoredSales(device)).toEqual([]);
});
