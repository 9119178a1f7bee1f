import type { Translations } from "../pt-BR";

export const validation: Translations["validation"] = {
  required: "Fill in this field.",
  tooLong: "This is too long.",
  cpf: "Invalid CPF. Check the 11 digits.",
  cep: "A CEP has 8 digits.",
  bankCode: "A bank code has 3 digits.",
  accountDigit: "0 to 9, X\u00A0or\u00A0P.",
  email: "Enter a valid e-mail address.",
  phone: "Enter the area code and the number.",
  passwordTooShort: "Use at least 8 characters.",
  passwordMismatch: "The two passwords must match.",
  wrongPassword: "Wrong password.",
  identifier: "Enter a valid CPF or e-mail address.",
};
