import type { ReactNode } from 'react';

import { VStack } from '../../ui/layout';
import { DocumentDraftList } from './document-draft-list';
import { DocumentPicker } from './document-picker';
import { SavedDocuments } from './saved-documents';
import type { DocumentDrafts } from './use-document-drafts';

interface DocumentsFieldProps {
  /** `undefined` for a record that is not saved yet. */
  record: { id: string; petId: string } | undefined;
  documentDrafts: DocumentDrafts;
}

/** An editor's list of saved and picked documents. It stores nothing. */
export function DocumentsField({ record, documentDrafts }: DocumentsFieldProps): ReactNode {
  return (
    <VStack gap="sm">
      <SavedDocuments record={record} />
      <DocumentDraftList documentDrafts={documentDrafts} />
      <DocumentPicker isCollapsible onPick={documentDrafts.addDrafts} />
    </VStack>
  );
}
