import { listCurrentDoses } from '@pet-records/domain/care/dose-history';
import { listEntryLogs } from '@pet-records/domain/care/dose-logs';
import { findOverdueOccurrence } from '@pet-records/domain/care/entry-status';
import { formatLogCounts } from '@pet-records/domain/care/entry-text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { DoseActionsProvider } from '../../shared/doses/dose-actions';
import { getRecordPath } from '../../shared/navigation/routes';
import { selectLocalTime } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { CardRows } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { EntryDoseRow } from './entry-dose-row';
import { useRouteEntry } from './use-route-entry';

/** What is due for the route's entry as it is stored, and the link to its history. */
export function CurrentDoses(): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const routeEntry = useRouteEntry();
  if (!routeEntry) return null;

  const { records, entry } = routeEntry;
  const doses = listCurrentDoses(records, entry, time);
  const logs = listEntryLogs(records, entry);
  const hasHistory = entry.repeat !== 'none' || logs.length > doses.filter(({ log }) => log).length;
  if (doses.length === 0 && !hasHistory) return null;

  const overdueOccurrence = findOverdueOccurrence(records, entry, time);
  return (
    <DoseActionsProvider>
      <CardRows>
        {doses.map((dose) => (
          <EntryDoseRow
            key={dose.occurrenceStart}
            {...dose}
            entry={entry}
            isOverdue={dose.occurrenceStart === overdueOccurrence}
          />
        ))}
        {hasHistory && (
          <ListRow
            title="Dose history"
            subtitle={formatLogCounts(logs, formatter)}
            hasChevron
            onPress={() => router.navigate(`${getRecordPath('healthEntries', entry)}/history`)}
          />
        )}
      </CardRows>
    </DoseActionsProvider>
  );
}
