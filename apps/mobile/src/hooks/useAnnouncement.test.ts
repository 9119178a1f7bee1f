import { fillField, pressControl, renderApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";

const IS_IOS = Platform.OS === "ios";

function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);
}

test("only iOS announces a snackbar", async () => {
  await renderApp(new FakeDevice(member));
  await pressControl("Boletos", "tab");
  await pressControl(/Quitação/);

  await pressControl("Copiar código");

  await screen.findByText("Código copiado");
  expect(listAnnouncements()).toEqual(IS_IOS ? ["Código copiado"] : []);
});

test("only iOS announces an error notice", async () => {
  const device = new FakeDevice();
  device.api.setError("signIn", 401, "invalid_credentials");
  await renderApp(device);
  await fillField("CPF ou e-mail", member.cpf);
  await fillField("Senha", "wrong password");

  await pressControl("Entrar");

  await screen.findByRole("alert");
  expect(listAnnouncements()).toHaveLength(IS_IOS ? 1 : 0);
});

test("a field's error is the hint that screen readers speak with it", async () => {
  await renderApp(new FakeDevice());
  await fillField("CPF ou e-mail", "123");

  await pressControl("Entrar");

  expect(await screen.findByHintText(/CPF/)).toHaveAccessibleName("CPF ou e-mail");
});
