import { flushTimers, pressControl, renderApp, restartApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { buildTokens, member, userWithBothProfiles } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

async function openAccount() {
  const device = new FakeDevice(member);
  await renderApp(device);
  await pressControl("Conta", "tab");
  return device;
}

async function signOut() {
  await pressControl("Sair da conta");
  await pressControl("Sair");
  await screen.findByRole("button", { name: "Entrar" });
}

test("a user with both profiles switches between them", async () => {
  await renderApp(new FakeDevice(userWithBothProfiles));
  await pressControl(/^Consorciado/);
  await pressControl("Conta", "tab");

  await pressControl("Mudar para o perfil de vendedor");

  expect(await screen.findByRole("tab", { name: "Carteira" })).toBeOnTheScreen();
});

test("a user with one profile has no switcher", async () => {
  await openAccount();

  expect(screen.queryByText(/Mudar para o perfil/)).not.toBeOnTheScreen();
});

test("the chosen language outlives a restart", async () => {
  const device = await openAccount();
  await pressControl(/Idioma/);
  await pressControl("English", "radio");
  await flushTimers();

  await restartApp(device);

  expect(await screen.findByText("Hello, Marina")).toBeOnTheScreen();
});

test("the administrator's phone opens the dialer", async () => {
  const device = await openAccount();

  await pressControl(/Falar com a administradora/);
  await pressControl(/Ligar/);

  expect(device.links.openUrl).toHaveBeenCalledWith("tel:08000000000");
});

test("sign-out revokes the session on the server", async () => {
  const device = await openAccount();

  await signOut();

  expect(device.api.getRequests("signOut")).toMatchObject([
    { body: { refreshToken: buildTokens(member).refreshToken } },
  ]);
});

test("sign-out deletes the downloaded PDFs", async () => {
  const device = await openAccount();
  device.pdfFiles.deleteAll.mockClear();

  await signOut();

  expect(device.pdfFiles.deleteAll).toHaveBeenCalled();
});

test("sign-out disconnects live updates", async () => {
  const device = await openAccount();

  await signOut();

  expect(device.liveUpdates.handlers).toBeNull();
});
