import { flushTimers, pressControl, renderApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildStatement, emptyStatement } from "@cotalume/fakes/fixtures/statement";
import { member } from "@cotalume/fakes/fixtures/users";
import { act, screen } from "@testing-library/react-native";

let device;

beforeEach(() => {
  device = new FakeDevice(member);
});

test("a card shows the quota, status, credit value, percent paid and next installment", async () => {
  await renderApp(device);

  expect(await screen.findByRole("button", { name: /Grupo 2087/ })).toHaveTextContent(
    /Cota 342.*Em atraso.*R\$ 250.000,00.*2,22% pago.*Próxima: 15\/01 · R\$ 1.666,67/,
  );
});

test("the statement is requested once", async () => {
  await renderApp(device);
  await flushTimers();

  expect(device.api.getRequests("getStatement")).toHaveLength(1);
});

test("a skeleton shows while the statement loads", async () => {
  device.api.setHandler("getStatement", () => new Promise(() => undefined));

  await renderApp(device);

  expect(await screen.findByLabelText("Carregando")).toBeOnTheScreen();
});

test("a member without quotas sees the empty state", async () => {
  device.api.setResponse("getStatement", emptyStatement);

  await renderApp(device);

  expect(await screen.findByText("Nenhuma cota vinculada ao seu CPF")).toBeOnTheScreen();
});

test("a timeout offers a retry", async () => {
  device.api.setTimeout("getStatement");
  await renderApp(device);
  await screen.findByText(/demorou mais de 15 segundos/);
  device.api.setResponse("getStatement", buildStatement());

  await pressControl("Tentar novamente");

  expect(await screen.findByText("Minhas cotas")).toBeOnTheScreen();
});

test("a failed refetch keeps the statement and marks it as stale", async () => {
  await renderApp(device);
  await flushTimers();
  device.api.setError("getStatement", 500, "internal_error");

  await act(() => device.liveUpdates.handlers.onInvalidate(["statement"]));

  expect(await screen.findByText(/Não foi possível buscar dados mais recentes. Atualizado hoje/)).toBeOnTheScreen();
  expect(screen.getByText("Minhas cotas")).toBeOnTheScreen();
});
