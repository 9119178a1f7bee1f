import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import { nativeHaptics } from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

test("plays the success pattern", () => {
  nativeHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});
