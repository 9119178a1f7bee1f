import { z } from "zod";

import type { BidTerms } from "../../api";

// Some keypads have only a comma and others only a point. A trailing separator is a number still being typed.
const PERCENT_PATTERN = /^(\d{1,3})(?:[.,](\d{0,2}))?\s*%?$/;
const BASIS_POINTS_PER_UNIT = 10_000;

/** Returns the API's decimal string, such as "12.50" for "12,5", or null if `text` is not a percent. */
export function parsePercent(text: string): string | null {
  const [, integerPart, decimals = ""] = PERCENT_PATTERN.exec(text.trim()) ?? [];
  return integerPart === undefined ? null : `${Number(integerPart)}.${decimals.padEnd(2, "0")}`;
}

function convertToBasisPoints(percent: string): number {
  return Number(percent.replace(".", ""));
}

/** Rounds half-up in integers, as the server does. The largest credit value keeps the product below 2^53. */
export function calculateBidValue(creditValueCents: number, percent: string): number {
  const scaledCents = creditValueCents * convertToBasisPoints(percent) + BASIS_POINTS_PER_UNIT / 2;
  return (scaledCents - (scaledCents % BASIS_POINTS_PER_UNIT)) / BASIS_POINTS_PER_UNIT;
}

/** Returns a key under `bids.validation` in the translations, or null if `terms` allow `text`. */
export function findPercentError(text: string, terms: BidTerms): string | null {
  const percent = parsePercent(text);
  if (percent === null) {
    return text.trim() === "" ? "required" : "format";
  }
  if (convertToBasisPoints(percent) < convertToBasisPoints(terms.minPercent)) {
    return "tooLow";
  }
  return convertToBasisPoints(percent) > convertToBasisPoints(terms.maxPercent) ? "tooHigh" : null;
}

export interface BidValues {
  percent: string;
}

export function buildBidSchema(terms: BidTerms): z.ZodType<BidValues, BidValues> {
  return z.object({
    percent: z.string().superRefine((text, context) => {
      const message = findPercentError(text, terms);
      if (message !== null) {
        context.addIssue({ code: "custom", message });
      }
    }),
  });
}
