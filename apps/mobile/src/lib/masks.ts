import { formatWithMask, type Mask } from "react-native-mask-input";

/** In `pattern`, 9 stands for a digit and A for a digit or a capital letter. */
function buildMask(pattern: string): (string | RegExp)[] {
  const placeholders: Record<string, RegExp> = { "9": /\d/, A: /[\dA-Z]/ };
  return [...pattern].map((character) => placeholders[character] ?? character);
}

const CPF_MASK = buildMask("999.999.999-99");
const CNPJ_MASK = buildMask("AA.AAA.AAA/AAAA-99");
const CEP_MASK = buildMask("99999-999");
const BANK_CODE_MASK = buildMask("999");
const BRANCH_MASK = buildMask("9999");
const ACCOUNT_MASK = buildMask("9".repeat(20));
const ACCOUNT_DIGIT_MASK = [/[\dXP]/];
const LANDLINE_MASK = buildMask("(99) 9999-9999");
const MOBILE_PHONE_MASK = buildMask("(99) 99999-9999");
const TYPEABLE_LINE_MASK = buildMask("99999.99999 99999.999999\n99999.999999 9 99999999999999");

function applyMask(text: string, mask: Mask): string {
  return formatWithMask({ text, mask }).masked;
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, "");
}

export function formatCpf(text: string): string {
  return applyMask(extractDigits(text), CPF_MASK);
}

export function formatCnpj(text: string): string {
  return applyMask(text, CNPJ_MASK);
}

export function formatCep(text: string): string {
  return applyMask(extractDigits(text), CEP_MASK);
}

/** Drops a pasted country code or trunk prefix. Without a plus sign, 55 can also be an area code. */
export function formatPhone(text: string): string {
  const digits = extractDigits(text.trim().replace(/^\+\s*55|^55(?=(\D*\d){10})/, "")).replace(/^0+/, "");
  return applyMask(digits, digits.length > 10 ? MOBILE_PHONE_MASK : LANDLINE_MASK);
}

export function formatBankCode(text: string): string {
  return applyMask(text, BANK_CODE_MASK);
}

/** In a pasted "45871-3", the check digit must not become part of the number. */
function removeCheckDigit(text: string): string {
  return text.replace(/-\w?\s*$/, "");
}

export function formatBranch(text: string): string {
  return applyMask(removeCheckDigit(text), BRANCH_MASK);
}

export function formatAccount(text: string): string {
  return applyMask(removeCheckDigit(text), ACCOUNT_MASK);
}

export function formatAccountDigit(text: string): string {
  return applyMask(text.toUpperCase(), ACCOUNT_DIGIT_MASK);
}

/** Returns the 47 digits in their printed groups, on two lines. */
export function formatTypeableLine(digits: string): string {
  return applyMask(digits, TYPEABLE_LINE_MASK);
}

/** Punctuates a complete CPF and leaves other text alone, because an e-mail address can start with digits. */
export function formatIdentifier(text: string): string {
  if (/^\d{11}$/.test(text.trim())) {
    return formatCpf(text);
  }
  return text.replace(/^\d{3}\.\d{3}\.\d{3}-\d{2}(?=\S)/, extractDigits);
}
