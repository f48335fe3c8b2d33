import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useStore } from 'react-redux';

import { selectNow, selectToday } from '../../store/environment/environment-slice';
import { selectPet, selectRecordsNewestFirst } from '../../store/pets/pet-selectors';
import type { RootState } from '../../store/root-reducer';
import { selectFormatter } from '../../store/settings/settings';
import { selectRow } from '../../store/tables/row-selectors';
import { NEW_RECORD_ID, type RoutedTableName } from '../navigation';
import { NotFoundScreen } from '../not-found-screen';
import { RecordEditorForm, type RecordEditorProps } from './record-editor-form';
import type { RecordFormContext } from './record-form';

function selectFormContext<Table extends RoutedTableName>(
  state: RootState,
  table: Table,
  petId: string,
  recordId: string | undefined,
): RecordFormContext<Table> | null {
  const record = recordId ? selectRow(state, table, { id: recordId, petId }) : undefined;
  if (!selectPet(state, petId) || (recordId && !record)) return null;
  return {
    ...selectFormatter(state).options,
    record,
    newestRecord: selectRecordsNewestFirst(state, table, petId)[0],
    now: selectNow(state),
    today: selectToday(state),
  };
}

/** The editor of the route's `recordId`: an existing record, a new one, or a copy of `copyOf`. */
export function RecordEditor<Table extends RoutedTableName, Values extends FieldValues>(
  props: RecordEditorProps<Table, Values>,
): ReactNode {
  const { petId, recordId, copyOf } = useLocalSearchParams<{
    petId: string;
    recordId: string;
    copyOf?: string;
  }>();
  const { table } = props.recordForm;
  const isNew = recordId === NEW_RECORD_ID;
  const sourceId = isNew ? copyOf : recordId;
  const store = useStore<RootState>();
  // A snapshot, so that a change which sync delivers cannot replace or discard the user's input.
  const context = useMemo(
    () => selectFormContext(store.getState(), table, petId, sourceId),
    [store, table, petId, sourceId],
  );
  if (!context) return <NotFoundScreen />;
  return (
    <RecordEditorForm
      key={`${petId}/${recordId}`}
      {...props}
      petId={petId}
      context={context}
      savedRecord={isNew ? undefined : context.record}
    />
  );
}
