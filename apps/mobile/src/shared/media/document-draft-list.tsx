import { MAX_LINE_LENGTH } from '@pet-records/domain/schemas/fields';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { Icon } from '../../ui/icon';
import { FileText } from '../../ui/icons';
import { TextInput } from '../../ui/inputs/text-input';
import { DraftRow } from './draft-row';
import { PhotoImage } from './photo-image';
import type { DocumentDrafts } from './use-document-drafts';

/** Each picked document with its title, which can be changed, and a button that removes it. */
export function DocumentDraftList({
  documentDrafts: { drafts, setDrafts },
}: {
  documentDrafts: DocumentDrafts;
}): ReactNode {
  const { formatMessage } = useFormatter();

  function renameDraft(id: string, title: string): void {
    setDrafts((current) => current.map((draft) => (draft.id === id ? { ...draft, title } : draft)));
  }

  return drafts.map(({ id, title, source }, index) => (
    <DraftRow
      key={id}
      preview={
        source.mediaType === 'image/jpeg' ? (
          <PhotoImage uri={source.uri} />
        ) : (
          <Icon source={FileText} size={28} color="textMuted" />
        )
      }
      removeLabel={formatMessage('documents.remove', { number: index + 1 })}
      onRemove={() => setDrafts((current) => current.filter((draft) => draft.id !== id))}
    >
      <TextInput
        label={
          drafts.length === 1
            ? formatMessage('documents.title')
            : formatMessage('documents.numberedTitle', { number: index + 1 })
        }
        placeholder={formatMessage('tables.attachments.noun')}
        maxLength={MAX_LINE_LENGTH}
        value={title}
        onChangeText={(text) => renameDraft(id, text)}
      />
    </DraftRow>
  ));
}
