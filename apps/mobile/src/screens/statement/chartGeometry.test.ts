import { CHART_HEIGHT, CHART_PADDING, createChartScale, findNearestPoint } from "./chartGeometry";

const POINTS = [
  { date: "2027-01-01", amount: 300 },
  { date: "2027-01-11", amount: 100 },
  { date: "2027-01-21", amount: 0 },
];

test("a zero balance sits on the bottom line", () => {
  expect(createChartScale(POINTS, 200).getY(POINTS[2])).toBe(CHART_HEIGHT - CHART_PADDING);
});

test("a touch selects the nearest date", () => {
  expect(findNearestPoint(POINTS, 120, createChartScale(POINTS, 200))).toBe(POINTS[1]);
});

test("a history of one day has finite coordinates", () => {
  expect(createChartScale([POINTS[0]], 200).getX(POINTS[0])).toBe(CHART_PADDING);
});

test.each([
  [94_400, [100_000, 75_000, 50_000, 25_000, 0]],
  [300_000, [300_000, 200_000, 100_000, 0]],
  [53_100, [60_000, 40_000, 20_000, 0]],
])("the grid of a balance of %i has round amounts", (amount, expectedAmounts) => {
  expect(createChartScale([{ date: "2027-01-01", amount }], 200).gridAmounts).toEqual(expectedAmounts);
});
