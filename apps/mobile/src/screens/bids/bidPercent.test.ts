import { buildBidOffer } from "@cotalume/fakes/fixtures/bids";

import { calculateBidValue, findPercentError, parsePercent } from "./bidPercent";

test.each([
  ["12,5", "12.50"],
  ["12.5", "12.50"],
  [" 12,50% ", "12.50"],
  ["12,", "12.00"],
  ["007", "7.00"],
])("%p is read as %p", (text, expectedPercent) => {
  expect(parsePercent(text)).toBe(expectedPercent);
});

test.each([
  ["", "required"],
  ["12,345", "format"],
  ["1.2,5", "format"],
  ["-5", "format"],
  ["0,99", "tooLow"],
  ["1", null],
  ["70,00", null],
  ["70,01", "tooHigh"],
])("%p has the error %p under a maximum of 70.00", (text, expectedError) => {
  expect(findPercentError(text, buildBidOffer().terms)).toBe(expectedError);
});

test.each([
  [80_000_00, "25.00", 20_000_00],
  [1_000_50, "1.00", 10_01],
  [1_000_49, "1.00", 10_00],
  [50_00, "1.13", 57],
  [99_999_999_99, "99.99", 99_989_999_99],
])("%p cents at %p percent round half-up to %p", (creditValueCents, percent, expectedCents) => {
  expect(calculateBidValue(creditValueCents, percent)).toBe(expectedCents);
});
