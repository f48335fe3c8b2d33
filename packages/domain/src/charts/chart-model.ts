import type { DateRange } from '../calendar/calendar-date';
import { FULL_WIDTH_PATTERN } from '../formatting/text';

/** A `LocalDateTime`, or a `CalendarDate`, which stands for its first minute. */
export type ChartTime = string;

/** An event that a chart marks with a vertical line. */
export interface Annotation {
  time: ChartTime;
  label: string;
}

interface Series {
  /** The chart's text alternative. */
  description: string;
  /** Oldest first, and within the time axis. */
  annotations: readonly Annotation[];
}

export interface TimeSeries extends Series {
  /** Follows each label of the value axis. */
  unit?: string;
  /** At least one, oldest first. */
  samples: { time: ChartTime; value: number }[];
  /** The whole days that the time axis covers. By default it ends at the outermost samples. */
  range?: DateRange;
}

export interface CountBucket extends DateRange {
  count: number;
}

export interface CountSeries extends Series {
  range: DateRange;
  /** They partition `range`, oldest first. */
  buckets: readonly CountBucket[];
}

export interface Point {
  x: number;
  y: number;
}

export interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

/** `y` is the baseline. */
export interface ChartLabel extends Point {
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

/** Everything that a renderer draws, in pixels from the top left corner. Paths are SVG path data. */
export interface ChartGeometry extends ChartSize {
  /** One per sample or bucket, in the same order. */
  points: Point[];
  /** The points to draw as circles. */
  markers: Point[];
  linePath: string;
  barPath: string;
  gridPath: string;
  labels: ChartLabel[];
  annotationPath: string;
  annotationLabels: ChartLabel[];
  /** These have a line but no room for a label, so the renderer names them below the chart. */
  unlabeledAnnotations: Annotation[];
}

const CHARACTER_WIDTH_EM = 0.6;

export function estimateTextWidth(text: string, fontSize: number): number {
  const fullWidthCount = text.split(FULL_WIDTH_PATTERN).length - 1;
  return ((text.length - fullWidthCount) * CHARACTER_WIDTH_EM + fullWidthCount) * fontSize;
}
