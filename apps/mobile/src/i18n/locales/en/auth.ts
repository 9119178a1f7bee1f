import type { Translations } from "../pt-BR";

export const auth: Translations["auth"] = {
  tagline: "Your consórcio,\nalways in plain view.",
  signIn: "Sign in",
  identifier: "CPF or e-mail",
  password: "Password",
  signInByCode: "Get a code by e-mail",
  firstAccess: "First access or forgot password",
  privacyAndHelp: "Privacy policy · Help",
  codeRequest: {
    signIn: {
      title: "Sign in with a code",
      message: "We will send a 6-digit code to your registered e-mail. It signs you in without a password.",
    },
    setPassword: {
      title: "First access\nor new password",
      message: "We will send a 6-digit code to your registered e-mail. Then you create your password.",
    },
    sharedEmailHint: "If you share your e-mail with someone, use your CPF.",
    send: "Send code",
    hasCode: "I already have a code",
  },
  code: {
    title: "Check your e-mail",
    sentToCpf:
      "If CPF {{identifier}} is registered, the code goes to that account's e-mail. It is valid for 10 minutes.",
    sentToEmail: "If {{identifier}} is registered, the code goes to that address. It is valid for 10 minutes.",
    label: "6-digit code",
    confirm: "Confirm code",
    remainingAttempts_one: "{{count}} attempt left.",
    remainingAttempts_other: "{{count}} attempts left.",
    unusable: {
      code_expired: "Code expired",
      code_attempts_exceeded: "Too many attempts",
    },
    resend: "Send a new code",
    resendIn: "New code in {{seconds}} s",
    resent: "We sent another code. Only the latest one works.",
    notReceived: "No e-mail?",
    deliveryHelp: "Check your spam folder. If your address has changed, the administrator can update it.",
  },
  newPassword: {
    firstTitle: "Create your password",
    firstMessage: "From now on, you sign in with your CPF and this password.",
    resetTitle: "Create a new password",
    otherDevices: "When you save, your other devices will be signed out.",
    label: "New password",
    confirmation: "Repeat new password",
    save: "Save password",
    saved: "Password saved",
    expired: "The time to create a password with that code has run out.",
    restart: "Get a new code",
  },
  startupError: {
    title: "We could not open your data",
    message: "The phone's storage did not respond. If this continues, sign in again. Unsent sales are kept.",
    discardSession: "Sign out and in again",
  },
  profileChoice: {
    title: "Choose a profile",
    hint: "You can switch profiles at any time.",
    member: "Statement, slips and bids for your quotas",
    seller: "Reservations, sales and your portfolio",
  },
};
