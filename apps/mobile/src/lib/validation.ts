import { z } from "zod";

import { extractDigits } from "./masks";

// Each message is a key under `validation` in the translations.

// prettier-ignore
export const STATE_CODES = [
  "AC", "AL", "AM", "AP", "BA", "CE", "DF", "ES", "GO", "MA", "MG", "MS", "MT", "PA",
  "PB", "PE", "PI", "PR", "RJ", "RN", "RO", "RR", "RS", "SC", "SE", "SP", "TO",
];

export const MARITAL_STATUSES = ["single", "married", "civil_union", "divorced", "widowed"] as const;

function calculateCpfCheckDigit(digits: string): number {
  const sum = [...digits].reduce((total, digit, index) => total + Number(digit) * (digits.length + 1 - index), 0);
  return ((sum * 10) % 11) % 10;
}

function isValidCpf(digits: string): boolean {
  const checkDigits = `${calculateCpfCheckDigit(digits.slice(0, 9))}${calculateCpfCheckDigit(digits.slice(0, 10))}`;
  // Repeated digits pass the checksum but are never issued.
  return digits.slice(9) === checkDigits && new Set(digits).size > 1;
}

function buildTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1, "required").max(maxLength, "tooLong");
}

export const cpfSchema = z.string().overwrite(extractDigits).min(1, "required").refine(isValidCpf, "cpf");

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, "required")
  .pipe(z.email("email").max(254, "tooLong"));

const phoneSchema = z
  .string()
  .overwrite(extractDigits)
  .min(1, "required")
  .regex(/^[1-9]{2}\d{8,9}$/, "phone");

export const identifierSchema = z
  .string()
  .trim()
  .min(1, "required")
  .refine((text) => (text.includes("@") ? emailSchema : cpfSchema).safeParse(text).success, "identifier");

const passwordFieldsSchema = z.object({
  currentPassword: z.string(),
  // The server counts code points, and a string's length counts an emoji twice.
  newPassword: z.string().refine((text) => [...text].length >= 8, "passwordTooShort"),
  confirmation: z.string(),
});

export type PasswordValues = z.infer<typeof passwordFieldsSchema>;

export function buildPasswordSchema(requiresCurrentPassword: boolean): typeof passwordFieldsSchema {
  return passwordFieldsSchema
    .extend({ currentPassword: z.string().min(requiresCurrentPassword ? 1 : 0, "required") })
    .refine((values) => values.confirmation === values.newPassword, {
      path: ["confirmation"],
      error: "passwordMismatch",
    });
}

const addressSchema = z.object({
  cep: z.string().overwrite(extractDigits).min(1, "required").length(8, "cep"),
  street: buildTextSchema(120),
  number: buildTextSchema(10),
  complement: z.string().trim().max(60, "tooLong"),
  district: buildTextSchema(60),
  city: buildTextSchema(60),
  uf: z.string().refine((code) => STATE_CODES.includes(code), "required"),
});

export const contactSchema = z.object({
  email: emailSchema,
  phone: phoneSchema,
  maritalStatus: z.enum(MARITAL_STATUSES).nullable(),
  address: addressSchema,
});

export type ContactValues = z.infer<typeof contactSchema>;

export const saleClientSchema = z.object({ name: buildTextSchema(120), cpf: cpfSchema, ...contactSchema.shape });
