import { pressControl, renderApp, setOnline } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildBidOffer, submittedBid } from "@cotalume/fakes/fixtures/bids";
import { buildStatement } from "@cotalume/fakes/fixtures/statement";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen, waitFor } from "@testing-library/react-native";

async function openQuota(quotaOverrides, device = new FakeDevice(member)) {
  device.api.setResponse("getStatement", buildStatement(quotaOverrides));
  await renderApp(device);
  await pressControl(/Grupo 2087/);
  await screen.findByRole("radio", { name: "Todas" });
  return device;
}

test("the next installment counts the days from the server's date", async () => {
  await openQuota();

  expect(screen.getByText("Vence em 7 dias")).toBeOnTheScreen();
});

test("a paid installment shows its payment date", async () => {
  await openQuota();

  await pressControl("Pagas · 1", "radio");

  expect(screen.getByText("Paga em 14/10/2026")).toBeOnTheScreen();
});

test("the history starts on today's balance", async () => {
  await openQuota();

  await pressControl("Evolução", "tab");

  expect((await screen.findByText("Saldo devedor hoje")).parent).toHaveTextContent(/R\$ 293.333,32/);
});

test("the plan splits the installment", async () => {
  await openQuota();

  await pressControl("Plano", "tab");

  expect(screen.getByText("Fundo de reserva").parent).toHaveTextContent(/R\$ 27,78/);
});

test.each(["paid_off", "cancelled"])("a quota with status %s has no slip action", async (status) => {
  await openQuota({ status });

  expect(screen.queryByRole("button", { name: "Quitar" })).not.toBeOnTheScreen();
});

test.each(["paid_off", "cancelled"])("a quota with status %s opens its earlier bids", async (status) => {
  const device = new FakeDevice(member);
  const offer = buildBidOffer({ blockingReason: "bid_quota_not_active" });
  device.api.setResponse("getBidOffer", { ...offer, bids: [{ ...submittedBid, status: "lost" }] });
  await openQuota({ status }, device);

  await pressControl(/Meus lances/);

  expect(await screen.findByText("Não contemplado")).toBeOnTheScreen();
});

test("a paid-off quota that never bid has no link to bids", async () => {
  await openQuota({ status: "paid_off" });

  expect(screen.queryByText("Meus lances")).not.toBeOnTheScreen();
});

test("an unapplied payment is shown as under review", async () => {
  await openQuota({ paymentUnderReview: 500_00 });

  expect(screen.getByText(/recebeu R\$ 500,00/)).toBeOnTheScreen();
});

test("the statement is shared as a PDF", async () => {
  const device = await openQuota();
  const bytes = Uint8Array.of(1, 2, 3);
  device.api.setResponse("downloadStatementPdf", bytes.buffer);

  await pressControl("Compartilhar extrato em PDF");

  await waitFor(() => expect(device.pdfFiles.sharePdf).toHaveBeenCalledWith({ name: "extrato-cota-342.pdf", bytes }));
});

test("sharing the statement is disabled offline", async () => {
  await setOnline(await openQuota(), false);

  expect(screen.getByRole("button", { name: "Compartilhar extrato em PDF" })).toBeDisabled();
});
