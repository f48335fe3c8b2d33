import { deriveId } from '@pet-records/domain/derive-id';
import type { Pet, Row, RowFields } from '@pet-records/domain/schemas/tables';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAppDispatch } from '../../store/hooks';
import { createRecords, updateRow } from '../../store/tables/row-thunks';
import { Button } from '../../ui/button';
import { FieldRow } from '../../ui/inputs/field-row';
import { useShowToast } from '../../ui/overlays/toast';
import { getRecordPath, NEW_RECORD_ID, type RoutedTableName } from '../navigation';
import { PetsInput } from '../pets-input';
import { useServices } from '../services-context';
import { useRunCommand } from '../use-run-command';
import { EditorLayout } from './editor-layout';
import type { EditableFields, RecordForm, RecordFormContext } from './record-form';
import { type EditorForm, useEditorForm } from './use-editor-form';

export interface RecordEditorProps<Table extends RoutedTableName, Values extends FieldValues> {
  recordForm: RecordForm<Table, Values>;
  /** Renders the fields. `savedRecord` is `undefined` for a new record. */
  children: (
    form: EditorForm<Values, EditableFields<Table>>,
    savedRecord: Row<Table> | undefined,
  ) => ReactNode;
}

interface RecordEditorFormProps<
  Table extends RoutedTableName,
  Values extends FieldValues,
> extends RecordEditorProps<Table, Values> {
  pet: Pet;
  context: RecordFormContext<Table>;
  savedRecord: Row<Table> | undefined;
}

export function RecordEditorForm<Table extends RoutedTableName, Values extends FieldValues>({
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
            updateRow(table, savedRecord, { ...changedFields, deleted: false }),
        );
      }
      const records = petIds.map((id) => ({
        id: deriveId(draftId, id),
        fields: { ...fields, petId: id } as RowFields<Table>,
      }));
      await dispatch(createRecords(table, records));
      if (records.length > 1) showToast({ message: `Saved for ${records.length} pets` });
    },
  });

  function deleteRecord(record: Row<Table>): void {
    const restoreRecord = (): void => runCommand(updateRow(table, record, { deleted: false }));
    runCommand(updateRow(table, record, { deleted: true }), () => {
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
