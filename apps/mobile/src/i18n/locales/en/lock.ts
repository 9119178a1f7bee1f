import type { Translations } from "../pt-BR";

export const lock: Translations["lock"] = {
  title: "The app is locked",
  message: "Use biometrics or the phone's passcode, even offline.",
  passwordMessage: "Sign in with your password to continue.",
  unlock: "Unlock",
  usePassword: "Sign in with password",
  prompt: "Confirm that it is you",
  failures: {
    cancelled: "The confirmation was cancelled.",
    lockedOut: "Too many attempts. Wait a moment and try again.",
    noScreenLock: "This phone has no biometrics and no passcode.",
    failed: "We could not confirm that it is you. Try again.",
  },
  offer: {
    title: "Protect your account with biometrics",
    message: "Cotalume will ask for your fingerprint or face when it opens. They never leave the phone.",
    accept: "Turn on biometrics",
  },
  setting: "Biometric unlock",
  availability: {
    available: "On opening, and after 5 minutes away",
    notEnrolled: "Add a fingerprint or face in the phone's settings",
    noHardware: "Unavailable or not allowed on this phone",
  },
  enabled: "Biometric unlock is on",
  disabled: "Biometric unlock is off",
};
