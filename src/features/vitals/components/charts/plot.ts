import { scaleBand, type ScaleBand } from 'd3-scale';

export const PLOT_HEIGHT = 150;
/** Leaves room above for a bar's value, and below for the days. */
export const PLOT_TOP = 20;
export const PLOT_BOTTOM = PLOT_HEIGHT - 24;

export const WEEK = 7;

/** One day of one measure. A day without a check-in has no value, which is not the same as 0. */
export interface Point {
  day: string;
  value: number | undefined;
}

export interface PlotProps {
  points: Point[];
  /** Gives each day an equal column. */
  columns: ScaleBand<string>;
  color: string;
  highlightedDay: string;
}

export function columnsFor(points: Point[], width: number): ScaleBand<string> {
  const days = points.map(point => point.day);

  return scaleBand(days, [0, width]);
}

export function middleOf(columns: ScaleBand<string>, day: string): number {
  return (columns(day) ?? 0) + columns.bandwidth() / 2;
}
