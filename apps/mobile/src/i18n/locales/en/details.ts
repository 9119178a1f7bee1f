import type { Translations } from "../pt-BR";

export const details: Translations["details"] = {
  title: "My details",
  hint: "Address, phone, e-mail and marital status",
  statusHints: {
    pending: "Change pending review",
    applied: "Change applied",
    rejected: "Change rejected",
  },
  name: "Name",
  readOnly: "To correct your name or CPF, contact the administrator.",
  contact: "Contact and marital status",
  notInformed: "Not provided",
  password: "Your password",
  passwordHint: "Confirm your password to change your e-mail.",
  submit: "Save for review",
  submitted: "Change sent for review",
  offlineReason: "Reconnect to change your details.",
  applied: {
    title: "Change applied.",
    message: "Your details were updated on {{date}}.",
  },
  rejected: {
    title: "Change rejected.",
    action: "Correct the rejected request",
    restored: "The form shows the request's details",
  },
  pending: {
    status: "Pending review",
    title: "We have your request",
    message: "Sent {{time}}. Your current details apply until the administrator approves it.",
    changes: "What will change",
    previousValue: "Current: {{value}}",
    emailNotice: "Until it is approved, sign-in codes still go to {{email}}.",
    edit: "Edit request",
    cancel: "Cancel request",
    cancelTitle: "Cancel the request?",
    cancelMessage: "Your registered details stay as they are.",
    cancelConfirm: "Yes, cancel",
    keep: "Keep request",
    cancelled: "Request cancelled",
  },
};
