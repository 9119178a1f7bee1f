import { pressControl, renderApp } from "@cotalume/fakes/app";
import { FakeDevice } from "@cotalume/fakes/device";
import { member } from "@cotalume/fakes/fixtures/users";
import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Animated } from "react-native";

async function launchApp(isMotionReduced) {
  jest.spyOn(AccessibilityInfo, "isReduceMotionEnabled").mockResolvedValue(isMotionReduced);
  await renderApp(new FakeDevice(member));
}

test.each([
  [false, "fade"],
  [true, "none"],
])("with isMotionReduced=%s, a dialog's animation is %s", async (isMotionReduced, expectedAnimation) => {
  await launchApp(isMotionReduced);

  await pressControl("Conta", "tab");
  await pressControl("Sair da conta");

  expect(screen.getByLabelText("Sair da conta?")).toHaveProp("animationType", expectedAnimation);
});

test("with reduced motion, the snackbar appears at once", async () => {
  await launchApp(true);
  await pressControl("Boletos", "tab");
  await pressControl(/Quitação/);
  const startTiming = jest.spyOn(Animated, "timing");

  await pressControl("Copiar código");
  await screen.findByText("Código copiado");

  expect(startTiming.mock.lastCall[1]).toMatchObject({ toValue: 1, duration: 0 });
});
