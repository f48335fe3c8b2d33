import type { ReactNode } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectRecordDocuments } from '../../store/media/media-selectors';
import { CardRows } from '../../ui/card';
import { DocumentRow } from './document-row';

/** The documents of `record`, if it has any. */
export function SavedDocuments({
  record,
}: {
  record: { id: string; petId: string } | undefined;
}): ReactNode {
  const { formatDate } = useFormatter();
  const documents = useAppSelector((state) => selectRecordDocuments(state, record));
  if (documents.length === 0) return null;
  return (
    <CardRows>
      {documents.map((document) => (
        <DocumentRow
          key={document.id}
          document={document}
          subtitle={formatDate(document.date)}
          isEditable
        />
      ))}
    </CardRows>
  );
}
