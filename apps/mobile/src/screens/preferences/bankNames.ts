/** The most used banks by clearing (COMPE) code, so that a member can check the code. Any other code is accepted too. */
export const BANK_NAMES: Record<string, string> = {
  "001": "Banco do Brasil",
  "033": "Santander",
  "041": "Banrisul",
  "077": "Inter",
  "104": "Caixa",
  "237": "Bradesco",
  "260": "Nubank",
  "336": "C6 Bank",
  "341": "Itaú",
  "748": "Sicredi",
  "756": "Sicoob",
};
