import { hide } from "expo-splash-screen";

import { nativeSplashScreen } from "./splashScreen";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

test("hides the native splash screen", () => {
  nativeSplashScreen.hide();

  expect(hide).toHaveBeenCalledTimes(1);
});
