import type { LocalDateTime } from '@pet-records/domain/calendar/calendar-date';
import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import {
  createCountChart,
  type ObservationChartContext,
} from '@pet-records/domain/observations/observation-charts';
import {
  chooseCountPeriod,
  findLongestDurationSec,
} from '@pet-records/domain/observations/observation-counts';
import {
  formatDurationSec,
  formatTimeSince,
} from '@pet-records/domain/observations/observation-text';
import type { Observation } from '@pet-records/domain/tables/tables';
import { type ReactNode, useMemo } from 'react';

import { SelectableChart, usePointSelection } from '../../shared/charts/selectable-chart';
import { useAppSelector } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { ChartCard } from './chart-card';

interface CountCardProps {
  observations: readonly Observation[];
  /** The type's last observation, which can be outside the range. */
  latest: LocalDateTime;
  context: ObservationChartContext;
}

/** How often something occurred, and the time since it last did. */
export function CountCard({ observations, latest, context }: CountCardProps): ReactNode {
  const { formatter, range } = context;
  const { formatMessage, formatNumber, formatShortDate } = formatter;
  const time = useAppSelector(selectLocalTime);
  const chart = useMemo(() => createCountChart(observations, context), [observations, context]);
  const selection = usePointSelection(chart.buckets);
  const bucket = range.startDate < range.endDate ? chart.buckets[selection.pointIndex] : undefined;
  const longestSec = findLongestDurationSec(observations);
  const statistics = [
    {
      label: formatMessage('observations.statistics.count'),
      value: formatNumber(observations.length),
    },
    bucket && {
      label: formatMessage(`observations.statistics.maxCount.${chooseCountPeriod(range)}`),
      value: formatNumber(Math.max(...chart.buckets.map(({ count }) => count))),
    },
    longestSec === null
      ? undefined
      : {
          label: formatMessage('observations.statistics.longest'),
          value: formatDurationSec(longestSec, formatter),
        },
  ];
  return (
    <ChartCard
      title={formatMessage('observations.lastTime', {
        when: formatTimeSince(latest, time, formatter),
      })}
      caption={formatDayAndTime(latest, time.today, formatter)}
      statistics={statistics.filter((statistic) => statistic !== undefined)}
    >
      {bucket && (
        <SelectableChart
          series={chart}
          selection={selection}
          tooltip={formatMessage('observations.chart.bucket', {
            start: formatShortDate(bucket.startDate, bucket.endDate),
            end: formatShortDate(bucket.endDate, time.today),
            total: bucket.count,
          })}
        />
      )}
    </ChartCard>
  );
}
