import { deriveId } from '@pet-records/domain/tables/derive-id';
import type { RecordTableName, Row } from '@pet-records/domain/tables/tables';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useServices } from '../../services/services-context';
import { useAppDispatch, useAppStore, useFormatter } from '../../store/hooks';
import { selectPet } from '../../store/pets/pet-selectors';
import { createRecords, DeletedRowError, updateRow } from '../../store/tables/row-thunks';
import { useShowToast } from '../../ui/overlays/toast';
import { EditorLayout } from '../forms/editor-layout';
import { EditorTextConflicts } from '../forms/editor-text-conflicts';
import { type EditorForm, useEditorForm } from '../forms/use-editor-form';
import { DocumentsField } from '../media/documents-field';
import { useDocumentDrafts } from '../media/use-document-drafts';
import { PetsInput } from '../pets/pets-input';
import { RecordActions } from './record-actions';
import type { EditableFields, NewRecord, RecordForm, RecordFormContext } from './record-form';

export interface RecordEditorProps<
  Table extends RecordTableName,
  Values extends FieldValues,
  Fields extends EditableFields<Table>,
> {
  recordForm: RecordForm<Table, Values, Fields>;
  /** Leaves the screen after a delete. The default goes back. */
  onDeleted?: () => void;
  /** Renders the fields. `savedRecord` is `undefined` for a new record. */
  children: (
    form: EditorForm<Values, Fields>,
    savedRecord: Row<Table> | undefined,
    context: RecordFormContext<Table>,
  ) => ReactNode;
}

export function RecordEditorForm<
  Table extends RecordTableName,
  Values extends FieldValues,
  Fields extends EditableFields<Table>,
>({
  recordForm,
  context,
  onDeleted,
  children: renderFields,
}: RecordEditorProps<Table, Values, Fields> & { context: RecordFormContext<Table> }): ReactNode {
  const { table } = recordForm;
  const { pet, savedRecord } = context;
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { formatMessage } = useFormatter();
  const showToast = useShowToast();
  const documentDrafts = useDocumentDrafts();
  // New ids derive from this one, so that a retried save updates the rows of the first attempt.
  const [draftId] = useState(useServices().generateId);
  const [petIds, setPetIds] = useState([pet.id]);
  const [initialValues] = useState(() => recordForm.getInitialValues(context));

  async function addRecords(fields: Fields): Promise<void> {
    const records = petIds.map((petId) => ({
      id: deriveId(draftId, petId),
      fields: { ...fields, petId } as Fields & NewRecord<Table>['fields'],
    }));
    await dispatch(recordForm.createRecords?.(records, fields) ?? createRecords(table, records));
    await documentDrafts.saveDrafts(
      table,
      records.map(({ id, fields: { petId } }) => ({ id, petId })),
    );
    if (records.length > 1) {
      showToast({ message: formatMessage('editor.savedForPets', { count: records.length }) });
    }
  }

  const form = useEditorForm({
    schema: recordForm.createSchema(context),
    initialValues,
    hasExternalChanges: petIds.some((id) => id !== pet.id) || documentDrafts.drafts.length > 0,
    getConfirmation: (fields) => recordForm.getConfirmation?.(fields, context),
    async onSave(fields, changedFields, reportProgressAndYield) {
      // A deleted pet's records are erased after it, so the write alone could still succeed.
      if (!selectPet(store.getState(), pet.id)) throw new DeletedRowError('pets');
      if (!savedRecord) return addRecords(fields);
      await dispatch(
        recordForm.updateRecord?.(savedRecord, fields, changedFields, reportProgressAndYield) ??
          updateRow<RecordTableName>(table, savedRecord, changedFields, savedRecord),
      );
      await documentDrafts.saveDrafts(table, [savedRecord]);
    },
  });

  const hasPetsInput = recordForm.allowsMultiplePets && !savedRecord;
  const isCopy = context.record && !savedRecord;
  const title = formatMessage<`tables.${RecordTableName}.noun`>(`tables.${table}.noun`);
  return (
    <EditorLayout
      title={isCopy ? formatMessage('editor.copyTitle', { title }) : title}
      subtitle={hasPetsInput ? undefined : formatMessage('editor.forPet', { name: pet.name })}
      form={form}
    >
      {savedRecord && <EditorTextConflicts form={form} table={table} row={savedRecord} />}
      {hasPetsInput && (
        <PetsInput label={formatMessage('editor.forPets')} petIds={petIds} onChange={setPetIds} />
      )}
      {renderFields(form, savedRecord, context)}
      <DocumentsField record={savedRecord} documentDrafts={documentDrafts} />
      {savedRecord && (
        <RecordActions
          record={{ table, id: savedRecord.id, petId: pet.id }}
          onDeleted={() => form.closeEditor(onDeleted)}
        />
      )}
    </EditorLayout>
  );
}
