import { getFirstLine, joinParts } from '@pet-records/domain/formatting/text';
import type { PetEvent } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';

import { getTypeIcon } from '../../shared/lookups/type-icons';
import { createRecordTab, EmptyTab } from '../../shared/records/pet-tab';
import { RecordRow } from '../../shared/records/record-row';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLookupLabel } from '../../store/lookups/lookup-selectors';
import { NotebookPen } from '../../ui/icons';

function EventRow({ event }: { event: PetEvent }): ReactNode {
  const { formatDate } = useFormatter();
  const typeLabel = useAppSelector((state) => selectLookupLabel(state, event.typeId));
  const firstLine = getFirstLine(event.details);
  return (
    <RecordRow
      table="events"
      record={event}
      icon={getTypeIcon('eventType', event.typeId)}
      title={firstLine ?? typeLabel}
      subtitle={joinParts(firstLine && typeLabel, formatDate(event.date))}
    />
  );
}

export const eventsTab = createRecordTab({
  table: 'events',
  addLabelKey: 'records.events.add',
  emptyState: <EmptyTab icon={NotebookPen} messageKey="records.events.empty" />,
  renderRow: (event) => <EventRow event={event} />,
});
