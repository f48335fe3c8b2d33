import { listDoseHistory } from '@pet-records/domain/care/dose-history';
import { listEntryLogs } from '@pet-records/domain/care/dose-logs';
import { findOverdueOccurrence } from '@pet-records/domain/care/entry-status';
import { formatLogCounts } from '@pet-records/domain/care/entry-text';
import { joinParts } from '@pet-records/domain/formatting/text';
import { getRecordTitle } from '@pet-records/domain/records/record-summaries';
import type { HealthEntry, PetRecords } from '@pet-records/domain/tables/tables';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useState } from 'react';

import { DoseActionsProvider } from '../../shared/doses/dose-actions';
import { goBack } from '../../shared/navigation/routes';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { PetAvatar } from '../../shared/pets/pet-avatar';
import { selectLocalTime } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { CardList } from '../../ui/card-list';
import { ListRow } from '../../ui/list-row';
import { BackHeader, Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/status-views';
import { EntryDoseRow } from './entry-dose-row';
import { useRouteEntry } from './use-route-entry';

/** A schedule can have millions of past occurrences, so they are listed as the user scrolls. */
const PAGE_SIZE = 200;

function DoseHistory({ records, entry }: { records: PetRecords; entry: HealthEntry }): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const lookupIndex = useAppSelector(selectLookupIndex);
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const doses = listDoseHistory(records, entry, time.now, maxCount);
  const overdueOccurrence = findOverdueOccurrence(records, entry, time);
  return (
    <CardList
      data={doses}
      keyExtractor={(dose) => dose.occurrenceStart}
      renderRow={(dose) => (
        <EntryDoseRow
          {...dose}
          entry={entry}
          isOverdue={dose.occurrenceStart === overdueOccurrence}
        />
      )}
      onEndReached={() => setMaxCount(doses.length + PAGE_SIZE)}
      ListHeaderComponent={
        <ListRow
          leading={<PetAvatar pet={records.pet} size={40} />}
          title={getRecordTitle(entry, lookupIndex)}
          subtitle={joinParts(
            records.pet.name,
            formatLogCounts(listEntryLogs(records, entry), formatter),
          )}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon={ListChecks}
          title="No doses yet"
          message="Each dose shows up here once it has been due or you have marked it."
        />
      }
    />
  );
}

export function DoseHistoryScreen(): ReactNode {
  const routeEntry = useRouteEntry();
  if (!routeEntry) return <NotFoundScreen />;
  return (
    <Screen>
      <BackHeader title="Dose history" onBack={goBack} />
      <DoseActionsProvider>
        <DoseHistory {...routeEntry} />
      </DoseActionsProvider>
    </Screen>
  );
}
