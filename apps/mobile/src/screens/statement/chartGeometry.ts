import type { BalancePoint } from "../../api";

// Leaves room for the marker at the chart's edges.
export const CHART_PADDING = 8;
export const CHART_HEIGHT = 168;

export interface ChartScale {
  getX(point: BalancePoint): number;
  getY(point: BalancePoint): number;
}

export function createChartScale(points: BalancePoint[], width: number): ChartScale {
  const times = points.map((point) => Date.parse(point.date));
  const startTime = Math.min(...times);
  const duration = Math.max(1, Math.max(...times) - startTime);
  const maxAmount = Math.max(1, ...points.map((point) => point.amount));

  return {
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
