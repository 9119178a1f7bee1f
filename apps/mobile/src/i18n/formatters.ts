import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { countDaysBetween, type DateValue, parseDateTime } from "../lib/dates";
import { type Language, resolveLanguage } from "../lib/language";
import { formatCurrency, formatPercent, groupConsecutiveNumbers } from "../lib/numbers";
import type { ptBR } from "./locales/pt-BR";

const CENTS_PER_THOUSAND = 1_000_00;
const CENTS_PER_MILLION = 1_000_000_00;

type DateStyle = keyof typeof ptBR.formats.dates;

export interface Formatters {
  formatCurrency(cents: number): string;
  /** "R$ 75 mil" or "R$ 1,5 mi", for the round amounts of a chart's axis. */
  formatCompactCurrency(cents: number): string;
  formatPercent(percent: string): string;
  /** The styles are the patterns under `formats.dates` in the translations. Instants are shown in Brasília time. */
  formatDate(value: DateValue, style?: DateStyle): string;
  /** "hoje às 08:12", "ontem às 19:40" or "em 05/01 às 10:00". */
  formatRecentInstant(value: DateValue): string;
  /** "a, b e c". */
  formatList(items: string[]): string;
  /** "1 a 3 e 7". */
  formatNumberRanges(values: number[]): string;
}

function padNumber(value: number): string {
  return String(value).padStart(2, "0");
}

export function createFormatters(t: TFunction, language: Language): Formatters {
  // Names come from the translations, because Intl's are unreliable on iOS.
  function formatDate(value: DateValue, style: DateStyle = "numeric"): string {
    const { year, month, day, weekday, hour, minute } = parseDateTime(value);
    const monthName = t("formats.monthNames").split(",")[month - 1] ?? "";
    return t(`formats.dates.${style}`, {
      replace: {
        year,
        day: day === 1 ? t("formats.firstDayOfMonth") : day,
        dd: padNumber(day),
        mm: padNumber(month),
        month: monthName,
        shortMonth: monthName.slice(0, 3),
        weekday: t("formats.weekdayNames").split(",")[weekday - 1],
        time: `${padNumber(hour)}:${padNumber(minute)}`,
      },
    });
  }

  function formatCompactCurrency(cents: number): string {
    if (cents >= CENTS_PER_MILLION) {
      return t("formats.millions", { value: (cents / CENTS_PER_MILLION).toLocaleString(language) });
    }
    return cents === 0 ? "0" : t("formats.thousands", { value: (cents / CENTS_PER_THOUSAND).toLocaleString(language) });
  }

  function formatList(items: string[]): string {
    const last = items.at(-1) ?? "";
    return items.length > 1 ? t("formats.list", { others: items.slice(0, -1).join(", "), last }) : last;
  }

  return {
    formatCurrency: (cents) => formatCurrency(cents, language),
    formatPercent: (percent) => formatPercent(percent, language),
    formatCompactCurrency,
    formatDate,
    formatList,
    formatRecentInstant(value) {
      const stylesByAge: DateStyle[] = ["todayAtTime", "yesterdayAtTime"];
      return formatDate(value, stylesByAge[countDaysBetween(value, Date.now())] ?? "onDayMonthAtTime");
    },
    formatNumberRanges: (values) =>
      formatList(
        groupConsecutiveNumbers(values).flatMap((run) =>
          run.length > 2 ? [t("formats.range", { first: Math.min(...run), last: Math.max(...run) })] : run.map(String),
        ),
      ),
  };
}

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormatters(t, resolveLanguage(i18n.language)), [t, i18n.language]);
}
