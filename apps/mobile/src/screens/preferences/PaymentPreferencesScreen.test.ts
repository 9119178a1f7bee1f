import { fillField, flushTimers, pressControl, renderApp, restartApp, setOnline, setSwitch } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { bankAccount, buildDebitPreferences, defaultPreferences } from "@cotalume/fakes/fixtures/preferences";
import { member } from "@cotalume/fakes/fixtures/users";
import { act, screen } from "@testing-library/react-native";

const digitalPreferences = { ...defaultPreferences, digitalSlip: true, slipEmail: "boletos@example.com" };

async function navigateToPreferences() {
  await pressControl("Conta", "tab");
  await pressControl(/Preferências de pagamento/);
}

async function openPreferences(items = [defaultPreferences]) {
  const device = new FakeDevice(member);
  device.api.setResponse("listPaymentPreferences", items);
  await renderApp(device);
  await navigateToPreferences();
  return device;
}

async function openDirectDebit(preferences = defaultPreferences) {
  const device = await openPreferences([preferences]);
  await pressControl(/Débito automático/);
  return device;
}

function setNextPreferences(device, operationId, preferences) {
  device.api.setResponse(operationId, preferences);
  device.api.setResponse("listPaymentPreferences", [preferences]);
}

async function publishPreferences(device, items) {
  device.api.setResponse("listPaymentPreferences", items);
  await act(() => device.liveUpdates.handlers.onInvalidate(["preferences"]));
}

async function submitAccount(overrides = {}) {
  const values = { ...bankAccount, ...overrides };
  await fillField("Código do banco", values.bankCode);
  await fillField("Agência", values.branch);
  await fillField("Conta", values.account);
  await fillField("Dígito", values.accountDigit);
  await pressControl("Solicitar débito automático");
  await flushTimers();
}

test("a member with nothing to pay sees the empty state", async () => {
  await openPreferences([]);

  expect(await screen.findByText("Nenhuma cota a pagar")).toBeOnTheScreen();
});

test("the empty state leads to the statement", async () => {
  await openPreferences([]);

  await pressControl("Ver minhas cotas");

  expect(await screen.findByRole("tab", { name: "Cotas" })).toBeSelected();
});

test("preferences open from the cache offline and cannot be changed", async () => {
  const device = await openPreferences([digitalPreferences]);
  await flushTimers();
  await setOnline(device, false);
  await restartApp(device);

  await navigateToPreferences();

  expect(await screen.findByRole("button", { name: /boletos@example.com/ })).toBeDisabled();
  expect(screen.getByLabelText("Boleto digital")).toBeDisabled();
});

describe("digital slips", () => {
  test("are turned on with the account's e-mail address by default", async () => {
    const device = await openPreferences();
    setNextPreferences(device, "enableDigitalSlip", digitalPreferences);

    await setSwitch("Boleto digital", true);
    await pressControl("Ativar boleto digital");

    expect(await screen.findByText("Boleto digital ativado")).toBeOnTheScreen();
    expect(device.api.getRequests("enableDigitalSlip")).toMatchObject([
      { url: "/payment-prefs/quota-id/digital-slip", body: { slipEmail: member.email } },
    ]);
  });

  test("refuse an invalid address", async () => {
    const device = await openPreferences();

    await setSwitch("Boleto digital", true);
    await fillField("E-mail de envio", "boletos@");
    await pressControl("Ativar boleto digital");

    expect(await screen.findByText("Digite um e-mail válido.")).toBeOnTheScreen();
    expect(device.api.getRequests("enableDigitalSlip")).toEqual([]);
  });

  test("take a new address without its capitals and trailing space", async () => {
    const device = await openPreferences([digitalPreferences]);

    await pressControl(/E-mail de envio/);
    await fillField("E-mail de envio", "Novo@Example.com ");
    await pressControl("Salvar e-mail");
    await flushTimers();

    expect(device.api.getRequests("enableDigitalSlip")).toMatchObject([{ body: { slipEmail: "novo@example.com" } }]);
  });

  test("show as off after an opt-out even if the refetch fails", async () => {
    const device = await openPreferences([digitalPreferences]);
    device.api.setResponse("disableDigitalSlip", defaultPreferences);
    device.api.setTimeout("listPaymentPreferences");

    await setSwitch("Boleto digital", false);
    await flushTimers();

    expect(screen.queryByText("boletos@example.com")).not.toBeOnTheScreen();
  });

  test("stay on when the opt-out fails", async () => {
    const device = await openPreferences([digitalPreferences]);
    device.api.setError("disableDigitalSlip", 500, "internal_error");

    await setSwitch("Boleto digital", false);

    expect(await screen.findByText(/O serviço está com problemas/)).toBeOnTheScreen();
    expect(screen.getByText("boletos@example.com")).toBeOnTheScreen();
  });
});

describe("direct debit", () => {
  test.each([
    ["none", "Não cadastrado"],
    ["requested", "Solicitado"],
    ["active", "Ativo"],
    ["refused", "Recusado"],
  ])("with status %s is labelled %s", async (status, expectedLabel) => {
    await openPreferences([buildDebitPreferences(status)]);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  test("is requested with the account", async () => {
    const device = await openDirectDebit();
    setNextPreferences(device, "requestDirectDebit", buildDebitPreferences("requested"));

    await submitAccount();

    expect(screen.getByText("Aguardando o banco")).toBeOnTheScreen();
    expect(device.api.getRequests("requestDirectDebit")).toMatchObject([{ body: bankAccount }]);
  });

  test.each([
    ["Agência", "912-3", "912"],
    ["Conta", "45.871-X", "45871"],
    ["Dígito", "x", "X"],
    ["Dígito", "p", "P"],
  ])("masks %s '%s'", async (label, text, expectedValue) => {
    await openDirectDebit();

    await fillField(label, text);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedValue);
  });

  test("names a known bank", async () => {
    await openDirectDebit();

    await fillField("Código do banco", "104");

    expect(screen.getByText("Caixa")).toBeOnTheScreen();
  });

  test.each([
    [{ bankCode: "34" }, "O código do banco tem 3 dígitos."],
    [{ branch: "abc" }, "Preencha este campo."],
    [{ accountDigit: "A" }, "0 a 9, X ou P."],
  ])("is not requested with %j", async (overrides, expectedError) => {
    const device = await openDirectDebit();

    await submitAccount(overrides);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(device.api.getRequests("requestDirectDebit")).toEqual([]);
  });

  test("shows the bank's refusal on a live update", async () => {
    const device = await openDirectDebit(buildDebitPreferences("requested"));

    await publishPreferences(device, [{ ...buildDebitPreferences("refused"), debitRefusalReason: "Conta encerrada." }]);

    expect(await screen.findByText("Motivo: Conta encerrada.")).toBeOnTheScreen();
  });

  test("is requested again from the refused account's values", async () => {
    const device = await openDirectDebit(buildDebitPreferences("refused"));

    await fillField("Dígito", "3");
    await pressControl("Solicitar de novo");
    await flushTimers();

    expect(device.api.getRequests("requestDirectDebit")).toMatchObject([
      { body: { ...bankAccount, accountDigit: "3" } },
    ]);
  });

  test.each(["requested", "active"])("is cancelled from status %s after a confirmation", async (status) => {
    const device = await openDirectDebit(buildDebitPreferences(status));
    setNextPreferences(device, "cancelDirectDebit", buildDebitPreferences("none"));

    await pressControl("Cancelar débito automático");
    await pressControl("Sim, cancelar");

    expect(await screen.findByRole("button", { name: "Solicitar débito automático" })).toBeOnTheScreen();
  });

  test.each([
    ["none", "Solicitar débito automático"],
    ["active", "Cancelar débito automático"],
  ])("with status %s cannot be changed offline", async (status, name) => {
    const device = await openDirectDebit(buildDebitPreferences(status));

    await setOnline(device, false);

    expect(screen.getByRole("button", { name })).toBeDisabled();
  });

  test("says so when the quota is paid off meanwhile", async () => {
    const device = await openDirectDebit();

    await publishPreferences(device, []);

    expect(await screen.findByText("Esta cota não tem mais parcelas a pagar.")).toBeOnTheScreen();
  });
});
