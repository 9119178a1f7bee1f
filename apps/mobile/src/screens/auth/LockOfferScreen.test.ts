import { fillField, flushTimers, pressControl, renderApp, restartApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildTokens, member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

let device;

beforeEach(async () => {
  device = new FakeDevice();
  device.biometrics.availability = "available";
  device.api.setResponse("signIn", buildTokens(member));
  await renderApp(device);
});

async function signIn() {
  await fillField("CPF ou e-mail", member.cpf);
  await fillField("Senha", "secret password");
  await pressControl("Entrar");
}

test("an accepted offer locks the next start", async () => {
  await signIn();
  await pressControl("Ativar biometria");
  await flushTimers();
  device.biometrics.result = "cancelled";

  await restartApp(device);

  expect(await screen.findByText("Aplicativo bloqueado")).toBeOnTheScreen();
});

test("a cancelled prompt leaves the offer open", async () => {
  device.biometrics.result = "cancelled";
  await signIn();

  await pressControl("Ativar biometria");

  await screen.findByText("A confirmação foi cancelada.");
  expect(screen.getByRole("button", { name: "Ativar biometria" })).toBeOnTheScreen();
});

test("a declined offer is not repeated at the next sign-in", async () => {
  await signIn();
  await pressControl("Agora não");
  await pressControl("Conta", "tab");
  await pressControl("Sair da conta");
  await pressControl("Sair");

  await signIn();

  expect(await screen.findByText("Minhas cotas")).toBeOnTheScreen();
});

test.each(["noHardware", "notEnrolled"])("nothing is offered with availability=%s", async (availability) => {
  device.biometrics.availability = availability;

  await signIn();

  expect(await screen.findByText("Minhas cotas")).toBeOnTheScreen();
});
