import {
  listObservations,
  type ObservationHistory,
} from '@pet-records/domain/observations/observation-history';
import { listReadingSeries } from '@pet-records/domain/observations/readings';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useTreatmentChanges } from '../../shared/charts/use-treatment-changes';
import { useFormatter } from '../../store/hooks';
import { Banner } from '../../ui/banner';
import { CardList } from '../../ui/card-list';
import { VStack } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { SPACING } from '../../ui/tokens';
import { LIST_ROW_HEIGHT, useViewportRowCount } from '../../ui/viewport-rows';
import { CountCard } from './count-card';
import { DayPager } from './day-pager';
import { PERIODS } from './history-periods';
import { ObservationRow } from './observation-row';
import { ReadingCard } from './reading-card';
import { PetTimers } from './timer-card';
import type { PeriodSelection } from './use-period-selection';

/** The period control and one chart. */
const MIN_HEADER_HEIGHT = 320;

interface HistoryListProps {
  petId: string;
  typeLabel: string;
  history: ObservationHistory;
  selection: PeriodSelection;
}

/** The charts and observations of the chosen period. */
export function HistoryList({ petId, typeLabel, history, selection }: HistoryListProps): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const treatmentChanges = useTreatmentChanges(petId);
  const { period, selectPeriod, selectDate } = selection;
  const { startDate, endDate } = selection.range;

  const { observations, readingSeries, context } = useMemo(() => {
    const range = { startDate, endDate };
    const rows = listObservations(history, range);
    return {
      observations: rows,
      readingSeries: history.isMeasured ? listReadingSeries(rows) : [],
      context: { typeLabel, range, treatmentChanges, formatter },
    };
  }, [history, startDate, endDate, typeLabel, treatmentChanges, formatter]);

  return (
    <CardList
      data={observations}
      initialNumToRender={useViewportRowCount(LIST_ROW_HEIGHT, MIN_HEADER_HEIGHT)}
      keyExtractor={({ id }) => id}
      renderRow={(observation) => (
        <ObservationRow observation={observation} typeLabel={typeLabel} />
      )}
      ListHeaderComponent={
        <VStack gap="md" style={styles.header}>
          <PetTimers petId={petId} />
          <SegmentedControl
            label={formatMessage('observations.period')}
            options={PERIODS.map((value) => ({
              value,
              label: formatMessage(`observations.periods.${value}`),
            }))}
            value={period}
            onChange={selectPeriod}
          />
          {period === 'day' && (
            <DayPager history={history} date={startDate} onChange={selectDate} />
          )}
          {readingSeries.map((series) => (
            <ReadingCard
              key={series.unit ?? ''}
              series={series}
              context={context}
              onSelectDate={selectDate}
            />
          ))}
          {!history.isMeasured && (
            <CountCard observations={observations} latest={history.latest} context={context} />
          )}
          {observations.length === 0 && (
            <Banner tone="info" message={formatMessage('observations.emptyPeriod')} />
          )}
        </VStack>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.md } });
