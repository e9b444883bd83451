import type { HealthDay } from "@hereabouts/contract";
import { scaleLinear, type ScaleLinear } from "d3-scale";

export const PLOT_HEIGHT = 132;
export const VALUE_AXIS_WIDTH = 48;
const PLOT_TOP = 8;
const VALUE_TICK_COUNT = 3;
const MAX_WEEKDAY_LABEL_COUNT = 7;
const DATE_LABEL_COUNT = 3;

export interface ChartLayout {
  plotWidth: number;
  dayWidth: number;
  /** Returns the centre of the day at `index`. */
  getX: (index: number) => number;
  getY: ScaleLinear<number, number>;
  /** Returns the index of the day nearest to `x`. */
  getDayIndex: (x: number) => number;
  valueTicks: number[];
  /** The indices of the labelled days. The last day is always one of them. */
  dayTicks: number[];
}

export interface PlotProps {
  days: HealthDay[];
  layout: ChartLayout;
  /** -1 without a selection. */
  selectedIndex: number;
}

export function createChartLayout(width: number, dayCount: number, values: number[]): ChartLayout {
  const plotWidth = Math.max(0, width - VALUE_AXIS_WIDTH);
  const dayWidth = plotWidth / dayCount;
  const getY = scaleLinear([Math.min(...values), Math.max(...values)], [PLOT_HEIGHT, PLOT_TOP]).nice(VALUE_TICK_COUNT);
  const dayTickCount = dayCount <= MAX_WEEKDAY_LABEL_COUNT ? dayCount : DATE_LABEL_COUNT;
  const dayTickStep = dayTickCount === dayCount ? 1 : Math.floor(dayCount / (dayTickCount - 0.5));
  return {
    plotWidth,
    dayWidth,
    getX: (index) => (index + 0.5) * dayWidth,
    getY,
    getDayIndex: (x) => Math.max(0, Math.min(dayCount - 1, Math.floor(x / dayWidth))),
    valueTicks: getY.ticks(VALUE_TICK_COUNT),
    dayTicks: Array.from({ length: dayTickCount }, (_, index) => dayCount - 1 - index * dayTickStep),
  };
}
