import { pressControl, renderApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { balanceSlip } from "@cotalume/fakes/fixtures/slips";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen, waitFor } from "@testing-library/react-native";

async function openSlip(slip = balanceSlip) {
  const device = new FakeDevice(member);
  device.api.setResponse("getSlip", slip);
  await renderApp(device);
  await pressControl("Boletos", "tab");
  await pressControl(/Quitação/);
  return device;
}

test("copies the 47 digits without punctuation", async () => {
  const device = await openSlip();

  await pressControl("Copiar código");

  await screen.findByText("Código copiado");
  expect(device.clipboard.copyText).toHaveBeenCalledWith("00190000090123456700400004821179916880029344331");
});

test.each([
  ["Compartilhar", "sharePdf"],
  ["Salvar PDF", "savePdf"],
])("%s passes the server's PDF to %s", async (label, method) => {
  const device = await openSlip();
  const bytes = Uint8Array.of(1, 2, 3);
  device.api.setResponse("downloadSlipPdf", bytes.buffer);

  await pressControl(label);

  await waitFor(() =>
    expect(device.pdfFiles[method]).toHaveBeenCalledWith({ name: "boleto-12345670000004821.pdf", bytes }),
  );
});

test("reports a PDF that fails to download", async () => {
  const device = await openSlip();
  device.api.setError("downloadSlipPdf", 409, "slip_not_payable");

  await pressControl("Compartilhar");

  expect(await screen.findByText("Este boleto não pode mais ser pago.")).toBeOnTheScreen();
});

test.each([
  [{ status: "paid", paidAt: "2027-01-09" }, /O banco confirmou/],
  [{ status: "expired" }, /Este boleto venceu/],
  [{ status: "cancelled", cancelReason: "replaced" }, /foi substituído/],
  [{ status: "cancelled", cancelReason: "bank_rejected", bankRejection: "CEP inválido" }, /recusou.*CEP inválido/],
])("explains why a slip with %j cannot be paid", async (overrides, expectedText) => {
  await openSlip({ ...balanceSlip, typeableLine: null, barcode: null, pdfUrl: null, ...overrides });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
