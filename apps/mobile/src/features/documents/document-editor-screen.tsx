import { attachmentFields } from '@pet-records/domain/tables/definitions/attachments';
import type { Attachment } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { useAction } from '../../shared/actions/use-action';
import { DateField } from '../../shared/forms/date-time-fields';
import { EditorLayout } from '../../shared/forms/editor-layout';
import { createPastDateSchema, fromRequiredText } from '../../shared/forms/form-schemas';
import { TextField } from '../../shared/forms/text-fields';
import { useEditorForm } from '../../shared/forms/use-editor-form';
import { DocumentRow } from '../../shared/media/document-row';
import { Thumbnail } from '../../shared/media/thumbnail';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { openRecord } from '../../shared/navigation/routes';
import { TABLE_PRESENTATIONS } from '../../shared/navigation/table-presentations';
import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import { selectToday } from '../../store/household/household-time';
import { deleteMedia } from '../../store/media/delete-media';
import { restoreRecords } from '../../store/tables/delete-records';
import { selectRow } from '../../store/tables/row-selectors';
import { updateRow } from '../../store/tables/row-thunks';
import { Button } from '../../ui/button';
import { CardRows } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Trash } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { useShowToast } from '../../ui/overlays/toast';
import { useAttachedRecord } from './use-attached-record';

function DocumentEditor({ document }: { document: Attachment }): ReactNode {
  const dispatch = useAppDispatch();
  const { formatMessage } = useFormatter();
  const showToast = useShowToast();
  const { runAction } = useAction();
  const today = useAppSelector(selectToday);
  const record = useAttachedRecord(document);
  const form = useEditorForm({
    schema: v.object({
      title: fromRequiredText(attachmentFields.title),
      date: createPastDateSchema(today, document.date),
    }),
    initialValues: { title: document.title, date: document.date },
    onSave: (_fields, changes) => dispatch(updateRow('attachments', document, changes)),
  });

  async function deleteDocument(): Promise<void> {
    const deletedRecords = await dispatch(
      deleteMedia({ table: 'attachments', row: document }, { allowsUndo: true }),
    );
    const undoAction = deletedRecords && {
      label: formatMessage('common.undo'),
      onPress: () => runAction(() => dispatch(restoreRecords(deletedRecords))),
    };
    form.closeEditor();
    showToast({ message: formatMessage('documents.deleted'), action: undoAction ?? undefined });
  }

  return (
    <EditorLayout title={formatMessage('tables.attachments.noun')} form={form}>
      {document.mediaType === 'image/jpeg' && <Thumbnail row={document} size={160} />}
      <CardRows>
        <DocumentRow document={document} />
        {record && (
          <ListRow
            title={record.title}
            subtitle={formatMessage('documents.attachedRecord')}
            leading={<Icon source={TABLE_PRESENTATIONS[record.table].icon} color="textMuted" />}
            hasChevron
            onPress={() => openRecord(record.table, record.row)}
          />
        )}
      </CardRows>
      <TextField control={form.control} name="title" label={formatMessage('documents.title')} />
      <DateField control={form.control} name="date" label={formatMessage('common.date')} />
      <Button
        variant="destructive"
        icon={Trash}
        label={formatMessage('common.delete')}
        onPress={() => runAction(deleteDocument)}
      />
    </EditorLayout>
  );
}

export function DocumentEditorScreen(): ReactNode {
  const { petId, recordId } = useLocalSearchParams<{ petId: string; recordId: string }>();
  const liveRow = useAppSelector((state) =>
    selectRow(state, 'attachments', { id: recordId, petId }),
  );
  // A deletion, here or on another device, must not unmount the editor and its input.
  const [document, setDocument] = useState(liveRow);
  if (liveRow && liveRow !== document) setDocument(liveRow);
  if (document?.id !== recordId) return <NotFoundScreen />;
  return <DocumentEditor key={recordId} document={document} />;
}
