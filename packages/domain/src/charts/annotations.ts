import { getDatePart } from '../calendar/calendar-date';
import type { Formatter } from '../formatting/formatter';
import {
  type Annotation,
  type ChartGeometry,
  type ChartSize,
  type ChartTime,
  estimateTextWidth,
} from './chart-model';

/** A label's extent in its row. Its line runs down from that row, at `x`. */
interface Placement {
  text: string;
  x: number;
  rowIndex: number;
  left: number;
  right: number;
}

type AnnotationLayout = Pick<
  ChartGeometry,
  'annotationPath' | 'annotationLabels' | 'unlabeledAnnotations'
> & { labelsHeight: number };

const LABEL_GAP = 4;
const ROW_HEIGHT_EM = 1.25;
/** The greatest share of the chart's height that labels take. */
const MAX_LABELS_FRACTION = 0.25;
const MAX_LISTED_COUNT = 8;

function hasCollision(first: Placement, second: Placement): boolean {
  if (first.rowIndex === second.rowIndex) {
    return first.left - LABEL_GAP < second.right && second.left - LABEL_GAP < first.right;
  }
  const [upper, lower] = first.rowIndex < second.rowIndex ? [first, second] : [second, first];
  return lower.left < upper.x && upper.x < lower.right;
}

/** Labels the newest annotations first. A label is never truncated, as that could alter an amount. */
export function layoutAnnotations(
  annotations: readonly Annotation[],
  getX: (time: ChartTime) => number,
  plotBottom: number,
  { width, height, fontSize }: ChartSize,
): AnnotationLayout {
  const rowHeight = fontSize * ROW_HEIGHT_EM;
  const maxRowCount = Math.floor((height * MAX_LABELS_FRACTION) / rowHeight);
  const placements: Placement[] = [];
  const unlabeledAnnotations: Annotation[] = [];
  for (const annotation of [...annotations].reverse()) {
    const { label: text, time } = annotation;
    const x = getX(time);
    const labelWidth = estimateTextWidth(text, fontSize) + LABEL_GAP;
    const placement = Array.from({ length: maxRowCount }, (_value, rowIndex) => [
      { text, x, rowIndex, left: x, right: x + labelWidth },
      { text, x, rowIndex, left: x - labelWidth, right: x },
    ])
      .flat()
      .filter(({ left, right }) => left >= 0 && right <= width)
      .find((candidate) => !placements.some((other) => hasCollision(candidate, other)));
    if (placement) placements.push(placement);
    else unlabeledAnnotations.unshift(annotation);
  }

  const labelsHeight = Math.max(0, ...placements.map(({ rowIndex }) => rowIndex + 1)) * rowHeight;
  const drawLine = (x: number, top: number): string => `M${x.toFixed(1)},${top}V${plotBottom}`;
  return {
    labelsHeight,
    unlabeledAnnotations,
    annotationPath: [
      ...placements.map(({ x, rowIndex }) => drawLine(x, rowIndex * rowHeight)),
      ...unlabeledAnnotations.map(({ time }) => drawLine(getX(time), labelsHeight + LABEL_GAP)),
    ].join(''),
    annotationLabels: placements.map(({ text, x, rowIndex, left }) => ({
      text,
      x: left === x ? x + LABEL_GAP : x - LABEL_GAP,
      y: rowIndex * rowHeight + fontSize,
      anchor: left === x ? 'start' : 'end',
    })),
  };
}

/** A sentence that names `annotations`, newest first. Empty if there are none. */
function describeAnnotations(
  annotations: readonly Annotation[],
  messageName: 'changes' | 'otherChanges',
  { formatMessage, formatDate, formatList }: Formatter,
): string {
  if (annotations.length === 0) return '';
  const items = annotations.map(({ time, label }) =>
    formatMessage('observations.chart.change', { label, date: formatDate(getDatePart(time)) }),
  );
  return formatMessage(`observations.chart.${messageName}`, {
    changes: formatList(items.reverse(), MAX_LISTED_COUNT),
  });
}

/** Names the annotations that have no label, and does not read as a list of all if some have one. */
export function formatChartCaption(
  { unlabeledAnnotations, annotationLabels }: ChartGeometry,
  formatter: Formatter,
): string {
  const messageName = annotationLabels.length > 0 ? 'otherChanges' : 'changes';
  return describeAnnotations(unlabeledAnnotations, messageName, formatter);
}

/** A chart's text alternative: the sentences of `summary`, followed by its annotations. */
export function describeChart(
  summary: string,
  annotations: readonly Annotation[],
  formatter: Formatter,
): string {
  return `${summary} ${describeAnnotations(annotations, 'changes', formatter)}`.trim();
}
