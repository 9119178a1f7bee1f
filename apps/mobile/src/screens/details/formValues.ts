import { z } from "zod";

import type { MemberDetails } from "../../api";
import { formatCep, formatPhone } from "../../lib/masks";
import { contactSchema, type ContactValues, emailSchema } from "../../lib/validation";

/** The registered details or a change's payload. */
export type EditableDetails = Pick<MemberDetails, "email" | "phone" | "maritalStatus" | "address">;
export type DetailsValues = ContactValues & { password: string };

const EMPTY_ADDRESS = { cep: "", street: "", number: "", complement: "", district: "", city: "", uf: "" };

/** Values are masked as the fields mask them, so that retyping one does not count as a change. */
export function buildFormValues({ email, phone, maritalStatus, address }: EditableDetails): DetailsValues {
  return {
    email,
    phone: formatPhone(phone),
    maritalStatus,
    address: address ? { ...address, cep: formatCep(address.cep) } : EMPTY_ADDRESS,
    password: "",
  };
}

export function isEmailChanged(text: string, registeredEmail: string): boolean {
  return emailSchema.safeParse(text).data !== registeredEmail;
}

export function buildDetailsSchema(registeredEmail: string): z.ZodType<DetailsValues, DetailsValues> {
  return contactSchema
    .extend({ password: z.string() })
    .refine(({ email, password }) => password !== "" || !isEmailChanged(email, registeredEmail), {
      path: ["password"],
      error: "required",
    });
}
