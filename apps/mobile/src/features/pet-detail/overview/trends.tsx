import { addDays, DAYS_PER_WEEK, getIsoWeekday } from '@pet-records/domain/calendar/calendar-date';
import type { TimeSeries } from '@pet-records/domain/charts/chart-model';
import { drawSparkBars } from '@pet-records/domain/charts/count-chart';
import { drawSparkline } from '@pet-records/domain/charts/line-chart';
import { formatShortDay } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import { countByPeriod } from '@pet-records/domain/observations/observation-counts';
import {
  listNewestObservations,
  listObservations,
  type ObservationHistory,
} from '@pet-records/domain/observations/observation-history';
import { formatReading, formatTimeSince } from '@pet-records/domain/observations/observation-text';
import { isReading, listReadingSeries } from '@pet-records/domain/observations/readings';
import { listNewestRecords } from '@pet-records/domain/records/recent-records';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TABLE_PRESENTATIONS } from '../../../shared/navigation/table-presentations';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { selectLookupLabel } from '../../../store/lookups/lookup-selectors';
import { Sparkline, SPARKLINE_HEIGHT, SPARKLINE_WIDTH } from '../../../ui/charts/sparkline';
import { Box } from '../../../ui/host/host-components';
import { SPACING } from '../../../ui/tokens';
import { openObservationHistory } from '../../observations/observation-routes';
import { listFeaturedHistories, type OverviewSectionProps } from './featured-histories';
import { TrendCard } from './trend-card';

const MAX_SAMPLE_COUNT = 14;
/** The message `overview.recentCount` names this number. */
const COUNTED_WEEK_COUNT = 12;

function LineTrend({ samples }: Pick<TimeSeries, 'samples'>): ReactNode {
  return (
    samples.length > 1 && (
      <Sparkline path={drawSparkline(samples, SPARKLINE_WIDTH, SPARKLINE_HEIGHT)} />
    )
  );
}

function ObservationTrend({
  petId,
  history,
}: {
  petId: string;
  history: ObservationHistory;
}): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const { typeId, latest, isMeasured } = history;
  const typeLabel = useAppSelector((state) => selectLookupLabel(state, typeId));
  const cardProps = {
    caption: joinParts(typeLabel, formatTimeSince(latest, time, formatter)),
    onPress: () => openObservationHistory(petId, typeId),
  };

  if (isMeasured) {
    const observations = listNewestObservations(history, MAX_SAMPLE_COUNT);
    const [newest] = observations;
    const readings = listReadingSeries(observations)[0]?.readings ?? [];
    return (
      <TrendCard
        {...cardProps}
        value={
          newest && isReading(newest) ? formatReading(newest, formatter) : (newest?.notes ?? '')
        }
      >
        <LineTrend
          samples={readings.map(({ start, value }) => ({ time: start, value })).reverse()}
        />
      </TrendCard>
    );
  }
  const range = {
    startDate: addDays(time.today, 1 - COUNTED_WEEK_COUNT * DAYS_PER_WEEK),
    endDate: time.today,
  };
  const observations = listObservations(history, range);
  const buckets = countByPeriod(observations, range, 'week', getIsoWeekday(range.startDate));
  return (
    <TrendCard
      {...cardProps}
      value={formatter.formatMessage('overview.recentCount', { total: observations.length })}
    >
      <Sparkline path={drawSparkBars(buckets, SPARKLINE_WIDTH, SPARKLINE_HEIGHT)} isFilled />
    </TrendCard>
  );
}

/** The latest value and recent course of the pet's most used observation type, and of its weight. */
export function Trends({ records, histories }: OverviewSectionProps): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const { pet } = records;
  const weights = listNewestRecords(records, 'weights', MAX_SAMPLE_COUNT, time);
  const [weight] = weights;
  const [history] = listFeaturedHistories(histories, time.today);
  if (!history && !weight) return null;

  return (
    <Box style={styles.grid}>
      {history && <ObservationTrend petId={pet.id} history={history} />}
      {weight && (
        <TrendCard
          caption={joinParts(
            formatter.formatMessage('tables.weights.noun'),
            formatShortDay(weight.date, time.today, formatter),
          )}
          value={formatter.formatWeight(weight.valueKg, pet.weightUnit)}
          onPress={() => router.setParams({ tab: TABLE_PRESENTATIONS.weights.segment })}
        >
          <LineTrend
            samples={weights.map(({ date, valueKg }) => ({ time: date, value: valueKg })).reverse()}
          />
        </TrendCard>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
