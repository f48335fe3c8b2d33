import type { RowChanges } from '@pet-records/domain/sync/row-versions';
import { deriveId } from '@pet-records/domain/tables/derive-id';
import type { NewRowFields, Pet, Row } from '@pet-records/domain/tables/tables';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAppDispatch } from '../../store/hooks';
import { deleteRecords, restoreRecords } from '../../store/tables/delete-records';
import { createRecords, updateRow } from '../../store/tables/row-thunks';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/inputs/field-row';
import { useShowToast } from '../../ui/overlays/toast';
import { getRecordPath, NEW_RECORD_ID } from '../navigation/routes';
import type { RecordTableName } from '@pet-records/domain/tables/tables';
import { PetsInput } from '../pets/pets-input';
import { useServices } from '../../services/services-context';
import { useRunCommand } from '../actions/use-run-command';
import { EditorLayout } from '../forms/editor-layout';
import type { EditableFields, RecordForm, RecordFormContext } from './record-form';
import { type EditorForm, useEditorForm } from '../forms/use-editor-form';

export interface RecordEditorProps<Table extends RecordTableName, Values extends FieldValues> {
  recordForm: RecordForm<Table, Values>;
  /** Renders the fields. `savedRecord` is `undefined` for a new record. */
  children: (
    form: EditorForm<Values, EditableFields<Table>>,
    savedRecord: Row<Table> | undefined,
  ) => ReactNode;
}

interface RecordEditorFormProps<
  Table extends RecordTableName,
  Values extends FieldValues,
> extends RecordEditorProps<Table, Values> {
  pet: Pet;
  context: RecordFormContext<Table>;
  savedRecord: Row<Table> | undefined;
}

export function RecordEditorForm<Table extends RecordTableName, Values extends FieldValues>({
  recordForm: { table, title, getInitialValues, createSchema, updateRecord, allowsMultiplePets },
  pet,
  context,
  savedRecord,
  children: renderFields,
}: RecordEditorFormProps<Table, Values>): ReactNode {
  const dispatch = useAppDispatch();
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  // New ids derive from this one, so that a retried save updates the rows of the first attempt.
  const [draftId] = useState(useServices().generateId);
  const [petIds, setPetIds] = useState([pet.id]);

  const form = useEditorForm({
    schema: createSchema(context),
    initialValues: getInitialValues(context),
    hasExternalChanges: petIds.some((id) => id !== pet.id),
    async onSave(fields, changedFields) {
      if (savedRecord) {
        return dispatch(
          updateRecord?.(savedRecord, fields, changedFields) ??
            updateRow(table, savedRecord, changedFields as RowChanges<Row<Table>>),
        );
      }
      const records = petIds.map((id) => ({
        id: deriveId(draftId, id),
        fields: { ...fields, petId: id } as NewRowFields<Table> & typeof fields & { petId: string },
      }));
      await dispatch(createRecords(table, records));
      if (records.length > 1) showToast({ message: `Saved for ${records.length} pets` });
    },
  });

  function deleteRecord(record: Row<Table>): void {
    runCommand(deleteRecords([{ table, id: record.id, petId: pet.id }]), (deletedRecords) => {
      const restoreRecord = (): void => runCommand(restoreRecords(deletedRecords));
      form.closeEditor();
      showToast({ message: `${title} deleted`, action: { label: 'Undo', onPress: restoreRecord } });
    });
  }

  function duplicateRecord(record: Row<Table>): void {
    router.replace(
      `${getRecordPath(table, { id: NEW_RECORD_ID, petId: pet.id })}?copyOf=${record.id}`,
    );
  }

  const hasPetsInput = allowsMultiplePets && !savedRecord;
  const isCopy = context.record && !savedRecord;
  return (
    <EditorLayout
      title={isCopy ? `${title} (copy)` : title}
      subtitle={hasPetsInput ? undefined : `For ${pet.name}`}
      form={form}
    >
      {hasPetsInput && <PetsInput label="For" petIds={petIds} onChange={setPetIds} />}
      {renderFields(form, savedRecord)}
      {savedRecord && (
        <FieldRow>
          <Button
            variant="tonal"
            icon={Copy}
            label="Duplicate"
            onPress={() => duplicateRecord(savedRecord)}
          />
          <Button
            variant="destructive"
            icon={Trash}
            label="Delete"
            onPress={() => deleteRecord(savedRecord)}
          />
        </FieldRow>
      )}
    </EditorLayout>
  );
}
