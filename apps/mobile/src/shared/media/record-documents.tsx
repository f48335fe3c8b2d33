import type { RecordTableName } from '@pet-records/domain/tables/tables';
import type { ReactNode } from 'react';

import { addDocument, type DocumentDraft } from '../../store/media/add-document';
import { VStack } from '../../ui/layout';
import { ActionStatus } from '../actions/action-status';
import { useAction } from '../actions/use-action';
import { DocumentPicker } from './document-picker';
import { SavedDocuments } from './saved-documents';

interface RecordDocumentsProps {
  table: RecordTableName;
  record: { id: string; petId: string };
}

/** Lists a saved record's documents, and stores each picked one at once. */
export function RecordDocuments({ table, record }: RecordDocumentsProps): ReactNode {
  const saving = useAction({ showsErrorInline: true });

  function saveDrafts(drafts: DocumentDraft[]): void {
    const target = { petId: record.petId, recordTable: table, recordId: record.id };
    saving.runAction(async ({ dispatch }) => {
      for (const draft of drafts) await dispatch(addDocument(draft, target));
    });
  }

  return (
    <VStack gap="sm">
      <SavedDocuments record={record} />
      <DocumentPicker isCollapsible isSaving={saving.isRunning} onPick={saveDrafts} />
      <ActionStatus action={saving} />
    </VStack>
  );
}
