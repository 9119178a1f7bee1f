import { EMAIL_INPUT_PROPS } from "../../components/form/ContactFields";
import { formatIdentifier } from "../../lib/masks";

export const IDENTIFIER_INPUT_PROPS = {
  ...EMAIL_INPUT_PROPS,
  autoComplete: "username",
  format: formatIdentifier,
} as const;
