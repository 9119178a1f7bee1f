import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from "expo-local-authentication";

import { nativeBiometrics } from "./biometrics";

jest.mock("expo-local-authentication", () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

const PROMPT = { promptMessage: "Confirme que é você", cancelLabel: "Cancelar" };

test.each([
  [false, false, "noHardware"],
  [true, false, "notEnrolled"],
  [true, true, "available"],
])("hasHardware=%s and isEnrolled=%s is %s", async (hasHardware, isEnrolled, expectedAvailability) => {
  hasHardwareAsync.mockResolvedValue(hasHardware);
  isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await nativeBiometrics.getAvailability()).toBe(expectedAvailability);
});

test("allows the device passcode", async () => {
  await nativeBiometrics.authenticate(PROMPT);

  expect(authenticateAsync).toHaveBeenCalledWith(expect.objectContaining({ ...PROMPT, disableDeviceFallback: false }));
});

test.each([
  [{ success: true }, "success"],
  [{ success: false, error: "user_cancel" }, "cancelled"],
  [{ success: false, error: "system_cancel" }, "cancelled"],
  [{ success: false, error: "lockout" }, "lockedOut"],
  [{ success: false, error: "not_enrolled" }, "noScreenLock"],
  [{ success: false, error: "passcode_not_set" }, "noScreenLock"],
  [{ success: false, error: "unknown: -1004, User interaction required." }, "failed"],
])("maps %j to %s", async (nativeResult, expectedResult) => {
  authenticateAsync.mockResolvedValue(nativeResult);

  expect(await nativeBiometrics.authenticate(PROMPT)).toBe(expectedResult);
});

test("maps a rejection to failed", async () => {
  authenticateAsync.mockRejectedValue(new Error("The current activity is no longer available"));

  expect(await nativeBiometrics.authenticate(PROMPT)).toBe("failed");
});
