import { type CalendarDate, getDatePart } from '@pet-records/domain/calendar/calendar-date';
import {
  createReadingChart,
  type ObservationChartContext,
} from '@pet-records/domain/observations/observation-charts';
import { formatReading } from '@pet-records/domain/observations/observation-text';
import type { Reading, ReadingSeries } from '@pet-records/domain/observations/readings';
import { type ReactNode, useMemo } from 'react';

import { SelectableChart, usePointSelection } from '../../shared/charts/selectable-chart';
import { ChartCard } from './chart-card';
import { useObservationTime } from './use-observation-time';

const STATISTIC_NAMES = ['min', 'mean', 'max'] as const;

interface ReadingCardProps {
  series: ReadingSeries;
  context: ObservationChartContext;
  onSelectDate: (date: CalendarDate) => void;
}

/** The readings in one unit. Its title is the selected reading. */
export function ReadingCard({ series, context, onSelectDate }: ReadingCardProps): ReactNode {
  const { formatter } = context;
  const { readings } = series;
  const chart = useMemo(() => createReadingChart(series, context), [series, context]);
  const selection = usePointSelection(readings);
  const getReading = (pointIndex: number): Reading => readings.at(-1 - pointIndex) ?? readings[0];
  const reading = getReading(selection.pointIndex);

  function selectPoint(pointIndex: number): void {
    selection.selectPoint(pointIndex);
    onSelectDate(getDatePart(getReading(pointIndex).start));
  }

  return (
    <ChartCard
      title={formatReading(reading, formatter)}
      caption={useObservationTime(reading)}
      statistics={(readings.length > 1 ? STATISTIC_NAMES : []).map((name) => ({
        label: formatter.formatMessage(`observations.statistics.${name}`),
        value: formatter.formatNumber(series[name]),
      }))}
    >
      <SelectableChart series={chart} selection={{ ...selection, selectPoint }} />
    </ChartCard>
  );
}
