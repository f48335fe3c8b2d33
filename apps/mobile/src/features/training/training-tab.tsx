import { joinParts, truncateText } from '@pet-records/domain/formatting/text';
import type { TrainingEntry } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';

import { createRecordTab, EmptyTab } from '../../shared/records/pet-tab';
import { RecordRow } from '../../shared/records/record-row';
import { useFormatter } from '../../store/hooks';
import { Award } from '../../ui/icons';

/** Includes the ellipsis. */
const MAX_PREVIEW_LENGTH = 81;

function formatPreview(text: string): string {
  return truncateText(text.replace(/\s+/g, ' '), MAX_PREVIEW_LENGTH);
}

function TrainingRow({ entry }: { entry: TrainingEntry }): ReactNode {
  const { formatDate, formatMessage } = useFormatter();
  const result = joinParts(
    formatDate(entry.date),
    entry.rating !== null && `★\u00A0${entry.rating}/5`,
    entry.score !== null && formatMessage('records.training.scoreValue', { score: entry.score }),
  );
  const subtitle = entry.comments === null ? result : `${result}\n${formatPreview(entry.comments)}`;
  return (
    <RecordRow table="trainingEntries" record={entry} title={entry.type} subtitle={subtitle} />
  );
}

export const trainingTab = createRecordTab({
  table: 'trainingEntries',
  addLabelKey: 'records.training.add',
  emptyState: <EmptyTab icon={Award} messageKey="records.training.empty" />,
  renderRow: (entry) => <TrainingRow entry={entry} />,
});
