import {
  countMinutesBetween,
  getDatePart,
  MINUTES_PER_DAY,
  pickEarlier,
} from '../../calendar/calendar-date';
import type { Annotation } from '../../charts/chart-model';
import type { Formatter } from '../../formatting/formatter';
import type { PlainMessageKey } from '../../messages/message-types';
import { createCountChart, createReadingChart } from '../../observations/observation-charts';
import { chooseCountPeriod, findLongestDurationSec } from '../../observations/observation-counts';
import { formatDurationSec } from '../../observations/observation-text';
import { listReadingSeries, type Reading, type ReadingSeries } from '../../observations/readings';
import type { Observation } from '../../tables/tables';
import { concatTasks, type IncrementalTask } from '../../utilities/incremental-task';
import type { ReportBlock, ReportContext, TableBlock } from '../report-model';
import { type ColumnDefinition, createTruncatedTables, joinLines } from './common-blocks';
import { formatPeriod } from './date-text';
import { createLineChartBlock } from './line-chart-block';
import {
  type ObservationGroup,
  splitIntoPeriods,
  type TreatmentPeriod,
} from './observation-periods';

/** A rate is given per this many days, and is never extrapolated from fewer. */
const RATE_DAY_COUNT = 30;

interface TrendContext extends ReportContext {
  treatmentChanges: readonly Annotation[];
  maxPeriodCount: number;
}

interface Figures<Item> {
  labelKeys: readonly [PlainMessageKey, PlainMessageKey, PlainMessageKey, PlainMessageKey];
  formatFigures: (period: TreatmentPeriod<Item>, context: ReportContext) => string[];
}

const READING_FIGURES: Figures<Reading> = {
  labelKeys: [
    'reports.trends.readingCount',
    'observations.statistics.min',
    'observations.statistics.mean',
    'observations.statistics.max',
  ],
  formatFigures: ({ observations }, { formatter }) =>
    listReadingSeries(observations)
      .flatMap(({ readings, min, mean, max }) => [readings.length, min, mean, max])
      .map((value) => formatter.formatNumber(value)),
};

const COUNT_FIGURES: Figures<Observation> = {
  labelKeys: [
    'reports.trends.dayCount',
    'reports.trends.count',
    'reports.trends.rate',
    'observations.statistics.longest',
  ],
  formatFigures({ start, end, observations }, { formatter, time }) {
    const { formatNumber } = formatter;
    const dayCount = countMinutesBetween(start, pickEarlier(end, time.now)) / MINUTES_PER_DAY;
    const durationSec = findLongestDurationSec(observations);
    return [
      formatNumber(Math.max(1, Math.round(dayCount))),
      formatNumber(observations.length),
      Math.round(dayCount) < RATE_DAY_COUNT
        ? '–'
        : formatNumber((observations.length * RATE_DAY_COUNT) / dayCount, 1),
      durationSec === null ? '–' : formatDurationSec(durationSec, formatter),
    ];
  },
};

function formatChanges(changes: readonly Annotation[], { formatMessage }: Formatter): string {
  return (
    joinLines(...changes.map(({ label }) => label)) || formatMessage('reports.trends.beforeChanges')
  );
}

/** The figures of each period, oldest first as in the chart. Without a change, it is a summary. */
function createFigureTables<Item>(
  type: string,
  periods: readonly TreatmentPeriod<Item>[],
  { labelKeys, formatFigures }: Figures<Item>,
  context: TrendContext,
): TableBlock[] {
  const { formatter, maxPeriodCount } = context;
  const hasChanges = periods.some(({ changes }) => changes.length > 0);
  const changeColumn: ColumnDefinition = {
    labelKey: 'reports.trends.change',
    widthPercent: 25,
    isStacked: true,
  };
  const columns: ColumnDefinition[] = [
    ...(hasChanges ? [changeColumn] : []),
    { labelKey: 'reports.columns.dates', widthPercent: hasChanges ? 29 : 54, isStacked: true },
    ...labelKeys.map((labelKey, index) => ({
      labelKey,
      widthPercent: index < 2 ? 10.5 : 12.5,
      align: 'right' as const,
    })),
  ];
  const tables = createTruncatedTables(
    {
      heading: formatter.formatMessage(
        hasChanges ? 'reports.trends.comparison' : 'reports.trends.summary',
        { type },
      ),
      columns,
      items: periods,
      maxRowCount: maxPeriodCount,
      createRow: (period) => ({
        cells: [
          ...(hasChanges ? [formatChanges(period.changes, formatter)] : []),
          formatPeriod(
            { startDate: getDatePart(period.start), endDate: getDatePart(period.end) },
            formatter,
          ),
          ...formatFigures(period, context),
        ],
      }),
    },
    formatter,
  );
  return tables.map((table) => ({ ...table, rows: [...table.rows].reverse() }));
}

function* createReadingBlocks(
  series: ReadingSeries,
  { typeLabel, range }: ObservationGroup,
  context: TrendContext,
): IncrementalTask<ReportBlock[]> {
  const { unit, readings } = series;
  const heading = unit
    ? context.formatter.formatMessage('reports.trends.withUnit', { type: typeLabel, unit })
    : typeLabel;
  const chart = yield* createLineChartBlock(
    heading,
    createReadingChart(series, { ...context, typeLabel, range }),
  );
  const periods = splitIntoPeriods(readings, range, context.treatmentChanges).filter(
    ({ observations }) => observations.length > 0,
  );
  yield 1;
  return [chart, ...createFigureTables(heading, periods, READING_FIGURES, context)];
}

/** A chart with the treatment changes marked, and the figures between them. Each unit has its own. */
export function* createTrendBlocks(
  group: ObservationGroup,
  context: TrendContext,
): IncrementalTask<ReportBlock[]> {
  const { typeLabel, isMeasured, observations, range } = group;
  if (isMeasured) {
    const seriesList = listReadingSeries(observations);
    return yield* concatTasks(
      seriesList.map((series) => createReadingBlocks(series, group, context)),
    );
  }
  const heading = context.formatter.formatMessage(
    `reports.trends.counts.${chooseCountPeriod(range)}`,
    { type: typeLabel },
  );
  const series = createCountChart(observations, { ...context, typeLabel, range });
  yield 1;
  const periods = splitIntoPeriods(observations, range, context.treatmentChanges);
  return [
    { kind: 'chart', heading, series },
    ...createFigureTables(typeLabel, periods, COUNT_FIGURES, context),
  ];
}
