import { createI18n } from ".";
import { createFormatters } from "./formatters";

const portuguese = createFormatters(createI18n("pt-BR").t, "pt-BR");
const english = createFormatters(createI18n("en").t, "en");

test.each([
  [5, "R$\u00A00,05"],
  [99_999_999_99, "R$\u00A099.999.999,99"],
])("formats %i cents in reais", (cents, expectedText) => {
  expect(portuguese.formatCurrency(cents)).toBe(expectedText);
});

test.each([
  [0, "0"],
  [75_000_00, "R$\u00A075\u00A0mil"],
  [1_500_000_00, "R$\u00A01,5\u00A0mi"],
])("abbreviates %i cents", (cents, expectedText) => {
  expect(portuguese.formatCompactCurrency(cents)).toBe(expectedText);
});

test("formats a percent with the language's separator", () => {
  expect([portuguese.formatPercent("70.00"), english.formatPercent("70.00")]).toEqual(["70,00%", "70.00%"]);
});

test("keeps the date of a calendar day", () => {
  expect(portuguese.formatDate("2026-08-15")).toBe("15/08/2026");
});

test("shows an instant in Brasília time", () => {
  expect(portuguese.formatDate("2027-01-12T02:30:00+00:00", "dayMonthAtTime")).toBe("11/01 às 23:30");
});

test("names the weekday and the month", () => {
  expect(portuguese.formatDate("2027-01-11", "weekday")).toBe("segunda-feira, 11 de janeiro");
});

test("writes the first day of a month as an ordinal only in Portuguese", () => {
  expect([portuguese.formatDate("2027-03-01", "long"), english.formatDate("2027-03-01", "long")]).toEqual([
    "1º de março",
    "1\u00A0March",
  ]);
});

test.each([
  ["2027-01-08T11:12:00Z", "hoje às 08:12"],
  ["2027-01-08T02:59:00Z", "ontem às 23:59"],
  ["2027-01-05T13:00:00Z", "em 05/01 às 10:00"],
])("describes the recent instant %s as '%s'", (instant, expectedText) => {
  expect(portuguese.formatRecentInstant(instant)).toBe(expectedText);
});

test("joins consecutive numbers into ranges", () => {
  expect(portuguese.formatNumberRanges([1, 2, 3, 7, 8])).toBe("1 a 3, 7 e 8");
});
