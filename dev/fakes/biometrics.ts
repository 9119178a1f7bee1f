import type { AuthenticationResult, BiometricAvailability, Biometrics } from "@cotalume/mobile/src/device/biometrics";

export class FakeBiometrics implements Biometrics {
  availability: BiometricAvailability = "noHardware";
  result: AuthenticationResult = "success";

  async getAvailability(): Promise<BiometricAvailability> {
    return this.availability;
  }

  async authenticate(): Promise<AuthenticationResult> {
    return this.result;
  }
}
