import { fillField, pressControl, renderApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";

async function fillNewPassword(user = member) {
  const device = new FakeDevice(user);
  device.api.setResponse("setPassword", "");
  await renderApp(device);
  await pressControl("Conta", "tab");
  await pressControl(user.hasPassword ? "Alterar senha" : /^Criar senha/);
  await fillField("Nova senha", "a new password");
  await fillField("Repita a nova senha", "a new password");
  return device;
}

test("sends the current password with the new one", async () => {
  const device = await fillNewPassword();
  await fillField("Senha atual", "old password");

  await pressControl("Salvar senha");

  await screen.findByText("Senha salva");
  expect(device.api.getRequests("setPassword")[0].body).toEqual({
    currentPassword: "old password",
    newPassword: "a new password",
  });
});

test("requires the current password", async () => {
  await fillNewPassword();

  await pressControl("Salvar senha");

  expect(await screen.findByText("Preencha este campo.")).toBeOnTheScreen();
});

test("keeps the input after a wrong current password", async () => {
  const device = await fillNewPassword();
  device.api.setError("setPassword", 403, "wrong_password");
  await fillField("Senha atual", "wrong password");

  await pressControl("Salvar senha");

  await screen.findByText("Senha incorreta.");
  expect(screen.getByLabelText("Nova senha")).toHaveDisplayValue("a new password");
});

test("a user without a password sets one directly", async () => {
  await fillNewPassword({ ...member, hasPassword: false });

  await pressControl("Salvar senha");

  expect(await screen.findByText("Senha salva")).toBeOnTheScreen();
});
