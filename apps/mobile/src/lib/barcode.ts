// Interleaved 2 of 5: the widths of each digit's five elements, where 1 is narrow and 3 is wide.
const DIGIT_WIDTHS = ["11331", "31113", "13113", "33111", "11313", "31311", "13311", "11133", "31131", "13131"];
const START_WIDTHS = [1, 1, 1, 1];
const STOP_WIDTHS = [3, 1, 1];

function getDigitWidths(digit: string): string {
  return DIGIT_WIDTHS[Number(digit)] ?? "";
}

/** Returns the widths of alternating bars and spaces, starting with a bar. */
export function encodeBarcode(digits: string): number[] {
  const pairs = digits.match(/\d\d/g) ?? [];
  const pairWidths = pairs.flatMap((pair) => {
    const spaceWidths = getDigitWidths(pair.charAt(1));
    return [...getDigitWidths(pair.charAt(0))].flatMap((barWidth, index) => [barWidth, spaceWidths.charAt(index)]);
  });
  return [...START_WIDTHS, ...pairWidths.map(Number), ...STOP_WIDTHS];
}
