import type { Language } from "./language";

const TWO_DECIMALS = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const DECIMAL_FORMATS: Record<Language, Intl.NumberFormat> = {
  "pt-BR": new Intl.NumberFormat("pt-BR", TWO_DECIMALS),
  en: new Intl.NumberFormat("en", TWO_DECIMALS),
};

/** The space does not break, so an amount inside a sentence never wraps. */
export function formatCurrency(cents: number, language: Language): string {
  return `R$\u00A0${DECIMAL_FORMATS[language].format(cents / 100)}`;
}

/** `percent` is the API's decimal string, such as "12.50". */
export function formatPercent(percent: string, language: Language): string {
  return `${DECIMAL_FORMATS[language].format(Number(percent))}%`;
}

/** Returns `[[1, 2, 3], [7]]` for the ascending `values` 1, 2, 3 and 7. */
export function groupConsecutiveNumbers(values: number[]): number[][] {
  const runs: number[][] = [];
  for (const value of values) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1) === value - 1) {
      lastRun.push(value);
    } else {
      runs.push([value]);
    }
  }
  return runs;
}
