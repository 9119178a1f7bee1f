import { fillField, pressControl, renderApp, restartApp, setOnline } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildTokens, member, seller, userWithBothProfiles } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

let device;

beforeEach(async () => {
  device = new FakeDevice();
  await renderApp(device);
});

async function submitCredentials(identifier = "01234567890") {
  await fillField("CPF ou e-mail", identifier);
  await fillField("Senha", "secret password");
  await pressControl("Entrar");
}

test.each([
  [member, "Cotas"],
  [seller, "Carteira"],
])("opens the tabs of the user's profile (%#)", async (user, expectedTab) => {
  device.api.setResponse("signIn", buildTokens(user));

  await submitCredentials();

  expect(await screen.findByRole("tab", { name: expectedTab })).toBeOnTheScreen();
});

test("lets a user with both profiles choose one", async () => {
  device.api.setResponse("signIn", buildTokens(userWithBothProfiles));
  await submitCredentials();

  await pressControl(/^Vendedor/);

  expect(await screen.findByRole("tab", { name: "Carteira" })).toBeOnTheScreen();
});

test("keeps the session across a restart", async () => {
  device.api.setResponse("signIn", buildTokens(member));
  await submitCredentials();
  await screen.findByText("Minhas cotas");

  await restartApp(device);

  expect(await screen.findByText("Olá, Marina")).toBeOnTheScreen();
});

test("sends nothing for an invalid CPF", async () => {
  await submitCredentials("111.111.111-11");

  expect(await screen.findByText("Digite um CPF ou e-mail válido.")).toBeOnTheScreen();
  expect(device.api.getRequests("signIn")).toEqual([]);
});

test("reports wrong credentials", async () => {
  device.api.setError("signIn", 401, "invalid_credentials");

  await submitCredentials();

  expect(await screen.findByText("CPF, e-mail ou senha incorretos.")).toBeOnTheScreen();
});

test("says how long a rate limit lasts", async () => {
  device.api.setError("signIn", 429, "rate_limited", { retryAfterSeconds: 61 });

  await submitCredentials();

  expect(await screen.findByText("Muitas tentativas. Tente de novo em 2 minutos.")).toBeOnTheScreen();
});

test("keeps the input when the server is unreachable", async () => {
  await setOnline(device, false);

  await submitCredentials();

  await screen.findByText(/Não conseguimos falar com o servidor/);
  expect(screen.getByLabelText("CPF ou e-mail")).toHaveDisplayValue("012.345.678-90");
});
