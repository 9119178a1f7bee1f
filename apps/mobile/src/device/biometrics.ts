import {
  authenticateAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
} from "expo-local-authentication";

/** iOS also reports "noHardware" when the user has denied the app Face ID. */
export type BiometricAvailability = "available" | "notEnrolled" | "noHardware";

/** "noScreenLock" means that the phone has neither biometrics nor a passcode. */
export type AuthenticationResult = "success" | "cancelled" | "lockedOut" | "noScreenLock" | "failed";

export interface Biometrics {
  getAvailability(): Promise<BiometricAvailability>;
  /** Shows the system's prompt, which falls back to the device passcode. */
  authenticate(prompt: { promptMessage: string; cancelLabel: string }): Promise<AuthenticationResult>;
}

const RESULTS_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  app_cancel: "cancelled",
  system_cancel: "cancelled",
  user_cancel: "cancelled",
  lockout: "lockedOut",
  not_enrolled: "noScreenLock",
  passcode_not_set: "noScreenLock",
};

export const nativeBiometrics: Biometrics = {
  async getAvailability() {
    if (!(await hasHardwareAsync())) {
      return "noHardware";
    }
    return (await isEnrolledAsync()) ? "available" : "notEnrolled";
  },

  async authenticate(prompt) {
    try {
      const result = await authenticateAsync({ ...prompt, disableDeviceFallback: false, requireConfirmation: false });
      return result.success ? "success" : (RESULTS_BY_ERROR[result.error] ?? "failed");
    } catch {
      // Android rejects when it has no activity on which to show the prompt.
      return "failed";
    }
  },
};
