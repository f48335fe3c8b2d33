import type { Pet, Row } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';

import { selectNow, selectToday } from '../../store/household/household-time';
import { useAppStore } from '../../store/hooks';
import { selectPet, selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import type { RootState } from '../../store/root-reducer';
import { selectFormatter } from '../../store/settings/settings';
import { selectRow } from '../../store/tables/row-selectors';
import { NEW_RECORD_ID } from '../navigation/routes';
import type { RecordTableName } from '@pet-records/domain/tables/tables';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { RecordEditorForm, type RecordEditorProps } from './record-editor-form';
import type { RecordFormContext } from './record-form';

type RouteParams = Record<'petId' | 'recordId', string> & { copyOf?: string };

interface EditorSnapshot<Table extends RecordTableName> {
  pet: Pet;
  savedRecord: Row<Table> | undefined;
  context: RecordFormContext<Table>;
}

/** `null` if the pet or the record is unknown or deleted. */
function selectSnapshot<Table extends RecordTableName>(
  state: RootState,
  table: Table,
  { petId, recordId, copyOf }: RouteParams,
): EditorSnapshot<Table> | null {
  const isNew = recordId === NEW_RECORD_ID;
  const sourceId = isNew ? copyOf : recordId;
  const pet = selectPet(state, petId);
  const record = sourceId ? selectRow(state, table, { id: sourceId, petId }) : undefined;
  if (!pet || (sourceId && !record)) return null;

  const today = selectToday(state);
  return {
    pet,
    savedRecord: isNew ? undefined : record,
    context: {
      ...selectFormatter(state).options,
      // A copy records that the same thing happened again. A schedule (`start`) is copied as it is.
      record: isNew && record && 'date' in record ? { ...record, date: today } : record,
      newestRecord: selectRecordsNewestFirst(state, table, petId)[0],
      now: selectNow(state),
      today,
    },
  };
}

/** The editor of the route's `recordId`: an existing record, a new one, or a copy of `copyOf`. */
export function RecordEditor<Table extends RecordTableName, Values extends FieldValues>(
  props: RecordEditorProps<Table, Values>,
): ReactNode {
  const { petId, recordId, copyOf } = useLocalSearchParams<RouteParams>();
  const { table } = props.recordForm;
  const store = useAppStore();
  // Read once, so that a change which sync delivers cannot replace or discard the user's input.
  const snapshot = useMemo(
    () => selectSnapshot(store.getState(), table, { petId, recordId, copyOf }),
    [store, table, petId, recordId, copyOf],
  );
  if (!snapshot) return <NotFoundScreen />;
  return <RecordEditorForm key={`${petId}/${recordId}`} {...props} {...snapshot} />;
}
