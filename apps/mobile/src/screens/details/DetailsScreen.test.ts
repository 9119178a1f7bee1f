import { fillField, flushTimers, pressControl, renderApp, restartApp, setOnline } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildDetailsWithChange, contactDetails, memberDetails } from "@cotalume/fakes/fixtures/details";
import { member, seller } from "@cotalume/fakes/fixtures/users";
import { act, screen } from "@testing-library/react-native";

const DECIDED_AT = "2027-01-08T02:30:00Z";
const rejectedDetails = buildDetailsWithChange({
  status: "rejected",
  rejectReason: "Telefone não atende.",
  decidedAt: DECIDED_AT,
});

async function navigateToDetails() {
  await pressControl("Conta", "tab");
  await pressControl(/Meus dados/);
}

async function openDetails(details = memberDetails) {
  const device = new FakeDevice(member);
  device.api.setResponse("getDetails", details);
  await renderApp(device);
  await navigateToDetails();
  return device;
}

function setNextDetails(device, operationId, details) {
  device.api.setResponse(operationId, details);
  device.api.setResponse("getDetails", details);
}

async function publishDetails(device, details) {
  device.api.setResponse("getDetails", details);
  await act(() => device.liveUpdates.handlers.onInvalidate(["details"]));
  await flushTimers();
}

async function submitForm() {
  await pressControl("Enviar para análise");
  await flushTimers();
}

function listRequestBodies(device) {
  return device.api.getRequests("requestProfileChange").map(({ body }) => body);
}

test("a seller has no member settings", async () => {
  await renderApp(new FakeDevice(seller));

  await pressControl("Conta", "tab");

  expect(screen.queryByText(/Meus dados|Preferências de pagamento|Lembretes/)).not.toBeOnTheScreen();
});

describe("the form", () => {
  test("shows the name and the CPF as text", async () => {
    await openDetails({ ...memberDetails, name: "D'Ávila & <Filhos>" });

    expect(await screen.findByText("D'Ávila & <Filhos>")).toBeOnTheScreen();
    expect(screen.getByText("012.345.678-90")).toBeOnTheScreen();
  });

  test.each([
    ["1133334444", "(11) 3333-4444"],
    ["11933334444", "(11) 93333-4444"],
    ["+55 11 93333-4444", "(11) 93333-4444"],
  ])("masks the phone %s", async (text, expectedValue) => {
    await openDetails();

    await fillField("Telefone", text);

    expect(screen.getByLabelText("Telefone")).toHaveDisplayValue(expectedValue);
  });

  test("cannot be submitted when a value was only retyped", async () => {
    await openDetails();

    await fillField("CEP", "0");
    await fillField("CEP", "01310100");

    expect(screen.getByRole("button", { name: "Enviar para análise" })).toBeDisabled();
  });

  test.each([
    ["CEP", "0402202", "O CEP tem 8 dígitos."],
    ["E-mail", "marina@", "Digite um e-mail válido."],
    ["Telefone", "33334444", "Digite o DDD e o número."],
    ["Cidade", " ", "Preencha este campo."],
  ])("sends nothing when %s is '%s'", async (label, text, expectedError) => {
    const device = await openDetails();

    await fillField(label, text);
    await submitForm();

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(listRequestBodies(device)).toEqual([]);
  });

  test("sends a CEP as its digits, with no password", async () => {
    const device = await openDetails();

    await fillField("CEP", "04022-020");
    await submitForm();

    const expectedPayload = { ...contactDetails, address: { ...contactDetails.address, cep: "04022020" } };
    expect(listRequestBodies(device)).toEqual([{ payload: expectedPayload }]);
  });

  test("sends the chosen marital status", async () => {
    const device = await openDetails();

    await pressControl(/Estado civil/);
    await pressControl("União estável", "radio");
    await submitForm();

    expect(listRequestBodies(device)).toMatchObject([{ payload: { maritalStatus: "civil_union" } }]);
  });

  test("leads to the pending review", async () => {
    const device = await openDetails();
    setNextDetails(device, "requestProfileChange", buildDetailsWithChange());

    await fillField("Telefone", "1133334444");
    await submitForm();

    expect(screen.getByText("Recebemos seu pedido")).toBeOnTheScreen();
  });

  test("keeps the input after a timeout", async () => {
    const device = await openDetails();
    device.api.setTimeout("requestProfileChange");

    await fillField("Cidade", "Santos");
    await submitForm();

    expect(screen.getByText(/demorou mais de 15 segundos/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Cidade")).toHaveDisplayValue("Santos");
  });

  test("takes a live update only in the fields that were not edited", async () => {
    const device = await openDetails();
    await fillField("Cidade", "Santos");

    await publishDetails(device, { ...memberDetails, phone: "1133334444" });

    expect(screen.getByLabelText("Cidade")).toHaveDisplayValue("Santos");
    expect(screen.getByLabelText("Telefone")).toHaveDisplayValue("(11) 3333-4444");
    expect(screen.getByRole("button", { name: "Enviar para análise" })).toBeEnabled();
  });

  test("asks before discarding changes", async () => {
    await openDetails();
    await fillField("Cidade", "Santos");

    await pressControl("Voltar");
    await pressControl("Continuar editando");

    expect(screen.getByLabelText("Cidade")).toHaveDisplayValue("Santos");
  });

  test("closes once its changes are discarded", async () => {
    await openDetails();
    await fillField("Cidade", "Santos");

    await pressControl("Voltar");
    await pressControl("Descartar");

    expect(screen.queryByLabelText("Cidade")).not.toBeOnTheScreen();
  });

  test("opens from the cache offline and cannot be submitted", async () => {
    const device = await openDetails();
    await flushTimers();
    await setOnline(device, false);
    await restartApp(device);
    await navigateToDetails();

    await fillField("Cidade", "Santos");

    expect(screen.getByText(/Conecte-se para alterar seus dados/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Enviar para análise" })).toBeDisabled();
  });
});

describe("an e-mail change", () => {
  test("is not made by capitals or a trailing space", async () => {
    await openDetails();

    await fillField("E-mail", "Marina@Example.com ");

    expect(screen.queryByLabelText("Sua senha")).not.toBeOnTheScreen();
  });

  test("is not sent without the password", async () => {
    const device = await openDetails();

    await fillField("E-mail", "novo@example.com");
    await submitForm();

    expect(screen.getByText("Preencha este campo.")).toBeOnTheScreen();
    expect(listRequestBodies(device)).toEqual([]);
  });

  test("is sent with the password", async () => {
    const device = await openDetails();

    await fillField("E-mail", "novo@example.com");
    await fillField("Sua senha", "secret");
    await submitForm();

    expect(listRequestBodies(device)).toMatchObject([{ payload: { email: "novo@example.com" }, password: "secret" }]);
  });

  test.each([
    [403, "wrong_password", {}, /Senha incorreta/],
    [429, "rate_limited", { retryAfterSeconds: 600 }, /Tente de novo em 10 minutos/],
  ])("explains status %s", async (status, code, details, expectedText) => {
    const device = await openDetails();
    device.api.setError("requestProfileChange", status, code, details);

    await fillField("E-mail", "novo@example.com");
    await fillField("Sua senha", "wrong");
    await submitForm();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe("a pending change", () => {
  test("lists only the values that differ", async () => {
    await openDetails(buildDetailsWithChange());

    expect(await screen.findByText("(11) 3333-4444")).toBeOnTheScreen();
    expect(screen.getByText(/^Atual:/)).toHaveTextContent("Atual: (11) 95555-6666");
  });

  test("says that codes still go to the old address", async () => {
    await openDetails(buildDetailsWithChange({ payload: { ...contactDetails, email: "novo@example.com" } }));

    expect(await screen.findByText(/continuam indo para marina@example.com/)).toBeOnTheScreen();
  });

  test("is edited from its own values", async () => {
    await openDetails(buildDetailsWithChange());

    await pressControl("Editar pedido");

    expect(screen.getByLabelText("Telefone")).toHaveDisplayValue("(11) 3333-4444");
  });

  test("returns to the registered details when cancelled", async () => {
    const device = await openDetails(buildDetailsWithChange());
    setNextDetails(device, "cancelProfileChange", memberDetails);

    await pressControl("Cancelar pedido");
    await pressControl("Sim, cancelar");

    expect(await screen.findByLabelText("Telefone")).toHaveDisplayValue("(11) 95555-6666");
  });

  test("becomes applied on a live update, dated in Brasília time", async () => {
    const device = await openDetails(buildDetailsWithChange());

    await publishDetails(device, buildDetailsWithChange({ status: "applied", decidedAt: DECIDED_AT }));

    expect(screen.getByText(/atualizados em 07\/01\/2027/)).toBeOnTheScreen();
  });
});

describe("a rejected change", () => {
  test("shows its reason", async () => {
    await openDetails(rejectedDetails);

    expect(await screen.findByText(/Telefone não atende/)).toBeOnTheScreen();
  });

  test("can be restored to the form and sent again", async () => {
    const device = await openDetails(rejectedDetails);

    await pressControl("Corrigir o pedido recusado");
    await submitForm();

    expect(listRequestBodies(device)).toMatchObject([{ payload: { phone: "1133334444" } }]);
  });
});
