import type { BalancePoint } from "../../api";

// Leaves room for the marker at the chart's edges.
export const CHART_PADDING = 8;
export const CHART_HEIGHT = 168;

const MAX_GRID_INTERVAL_COUNT = 4;
const GRID_STEP_MULTIPLIERS = [1, 2, 2.5, 5];

export interface ChartScale {
  /** The amounts of the horizontal grid lines, from the top one down to zero. */
  gridAmounts: number[];
  getX(point: BalancePoint): number;
  getY(point: Pick<BalancePoint, "amount">): number;
}

function listGridAmounts(maxAmount: number): number[] {
  const minStep = maxAmount / MAX_GRID_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (GRID_STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= minStep) ?? 10);
  const intervalCount = Math.ceil(maxAmount / step);
  return Array.from({ length: intervalCount + 1 }, (_, index) => (intervalCount - index) * step);
}

export function createChartScale(points: BalancePoint[], width: number): ChartScale {
  const times = points.map((point) => Date.parse(point.date));
  const startTime = Math.min(...times);
  const duration = Math.max(1, Math.max(...times) - startTime);
  const gridAmounts = listGridAmounts(Math.max(1, ...points.map((point) => point.amount)));
  const maxAmount = Math.max(...gridAmounts);

  return {
    gridAmounts,
    getX: (point) => CHART_PADDING + ((Date.parse(point.date) - startTime) / duration) * (width - 2 * CHART_PADDING),
    getY: (point) => CHART_PADDING + (1 - point.amount / maxAmount) * (CHART_HEIGHT - 2 * CHART_PADDING),
  };
}

export function formatCoordinates(points: BalancePoint[], scale: ChartScale): string {
  return points.map((point) => `${scale.getX(point).toFixed(1)},${scale.getY(point).toFixed(1)}`).join(" ");
}

/** Adds the two corners on the zero line that close the area under `points`. */
export function closeArea(points: BalancePoint[]): BalancePoint[] {
  const corners = [...points.slice(-1), ...points.slice(0, 1)].map((point) => ({ ...point, amount: 0 }));
  return [...points, ...corners];
}

export function findNearestPoint(points: BalancePoint[], x: number, scale: ChartScale): BalancePoint {
  const getDistance = (point: BalancePoint): number => Math.abs(scale.getX(point) - x);
  return points.reduce((nearest, point) => (getDistance(point) < getDistance(nearest) ? point : nearest));
}
