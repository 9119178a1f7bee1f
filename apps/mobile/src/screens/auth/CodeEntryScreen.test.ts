import { fillField, flushTimers, pressControl, renderApp, restartApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildTokens, member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

const CODE_LABEL = "Código de 6 dígitos";

let device;

beforeEach(async () => {
  device = new FakeDevice();
  device.api.setResponse("requestCode", "");
  device.api.setResponse("verifyCode", buildTokens(member));
  device.api.setResponse("setPassword", "");
  await renderApp(device);
  await fillField("CPF ou e-mail", member.cpf);
});

async function requestCode(control = "Receber código por e-mail") {
  await pressControl(control);
  await pressControl("Enviar código");
}

async function finishCountdown() {
  jest.setSystemTime(Date.now() + 60_000);
  await flushTimers();
}

test("the sixth digit signs in", async () => {
  await requestCode();

  await fillField(CODE_LABEL, "012345");

  expect(await screen.findByText("Minhas cotas")).toBeOnTheScreen();
});

test("a pasted code replaces the typed digits and loses its spaces", async () => {
  await requestCode();
  await fillField(CODE_LABEL, "98");

  await fillField(CODE_LABEL, "98 012 345\n");

  await screen.findByText("Minhas cotas");
  expect(device.api.getRequests("verifyCode")).toMatchObject([
    { body: { identifier: "012.345.678-90", code: "012345" } },
  ]);
});

test("a code received earlier is entered without requesting another", async () => {
  await pressControl("Receber código por e-mail");

  await pressControl("Já tenho um código");

  expect(await screen.findByLabelText(CODE_LABEL)).toBeOnTheScreen();
  expect(device.api.getRequests("requestCode")).toEqual([]);
});

test("a rate-limited request says how long to wait", async () => {
  device.api.setError("requestCode", 429, "rate_limited", { retryAfterSeconds: 600 });

  await requestCode();

  expect(await screen.findByText(/Tente de novo em 10 minutos/)).toBeOnTheScreen();
});

test("a wrong code is cleared, with the remaining attempts", async () => {
  device.api.setError("verifyCode", 401, "wrong_code", { remainingAttemptCount: 1 });
  await requestCode();

  await fillField(CODE_LABEL, "999999");

  expect(await screen.findByText("Código incorreto. Resta 1 tentativa.")).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue("");
});

test("the same code can be submitted again after a timeout", async () => {
  device.api.setTimeout("verifyCode");
  await requestCode();
  await fillField(CODE_LABEL, "012345");
  await screen.findByText(/demorou mais de 15 segundos/);
  device.api.setResponse("verifyCode", buildTokens(member));

  await pressControl("Confirmar código");

  expect(await screen.findByText("Minhas cotas")).toBeOnTheScreen();
});

test.each([
  ["code_expired", "Código expirado"],
  ["code_attempts_exceeded", "Muitas tentativas"],
])("after %s, a new code restores the field", async (errorCode, expectedTitle) => {
  device.api.setError("verifyCode", 401, errorCode);
  await requestCode();
  await fillField(CODE_LABEL, "012345");
  await screen.findByText(expectedTitle);
  await finishCountdown();

  await pressControl("Enviar novo código");

  expect(await screen.findByLabelText(CODE_LABEL)).toHaveDisplayValue("");
  expect(device.api.getRequests("requestCode")).toHaveLength(2);
});

test("resending is disabled during the countdown", async () => {
  await requestCode();

  expect(await screen.findByRole("button", { name: "Novo código em 60 s" })).toBeDisabled();
});

describe("a password reset", () => {
  beforeEach(async () => {
    await requestCode("Primeiro acesso ou esqueci a senha");
    await fillField(CODE_LABEL, "012345");
    await screen.findByText("Crie uma nova senha");
  });

  async function submitPassword(password, confirmation = password) {
    await fillField("Nova senha", password);
    await fillField("Repita a nova senha", confirmation);
    await pressControl("Salvar senha");
  }

  test("saves the password before opening the statement", async () => {
    await submitPassword("a new password");

    await screen.findByText("Minhas cotas");
    expect(device.api.getRequests("setPassword")[0].body).toEqual({ newPassword: "a new password" });
  });

  test.each([
    ["1234567", "1234567"],
    ["a new password", "another password"],
  ])("sends nothing for password=%s and confirmation=%s", async (password, confirmation) => {
    await submitPassword(password, confirmation);

    await flushTimers();
    expect(device.api.getRequests("setPassword")).toEqual([]);
  });

  test("continues after a restart", async () => {
    await flushTimers();

    await restartApp(device);

    expect(await screen.findByText("Crie uma nova senha")).toBeOnTheScreen();
  });

  test("leads back to sign-in once its time is over", async () => {
    device.api.setError("setPassword", 403, "current_password_required");
    await submitPassword("a new password");

    await pressControl("Voltar e pedir outro código");

    expect(await screen.findByRole("button", { name: "Entrar" })).toBeOnTheScreen();
  });
});
