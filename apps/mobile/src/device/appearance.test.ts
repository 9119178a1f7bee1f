import { Appearance } from "react-native";

import { nativeAppearance } from "./appearance";

test.each([
  ["dark", "dark"],
  ["system", "auto"],
])("the theme %s sets the color scheme %s", (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme").mockImplementation();

  nativeAppearance.setTheme(theme);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
