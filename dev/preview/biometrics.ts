import type { BiometricAvailability, Biometrics } from "@cotalume/mobile/src/device/biometrics";

const AVAILABILITIES: BiometricAvailability[] = ["available", "notEnrolled", "noHardware"];

// The page's address can name another kind of phone, as in ?biometrics=noHardware.
const parameter = new URLSearchParams(location.search).get("biometrics");
const availability = AVAILABILITIES.find((value) => value === parameter) ?? "available";

export const browserBiometrics: Biometrics = {
  getAvailability: async () => availability,
  async authenticate({ promptMessage }) {
    if (availability !== "available") {
      return "noScreenLock";
    }
    return window.confirm(promptMessage) ? "success" : "cancelled";
  },
};
