import type { CalendarDate } from '@pet-records/domain/calendar/calendar-date';
import type { RecordTableName } from '@pet-records/domain/tables/tables';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useAppStore } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import { selectRecordsByPetId } from '../../store/pets/pet-selectors';
import type { RootState } from '../../store/root-reducer';
import { selectFormatter } from '../../store/settings/settings';
import { selectRow } from '../../store/tables/row-selectors';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { NEW_RECORD_ID } from '../navigation/routes';
import { RecordEditorForm, type RecordEditorProps } from './record-editor-form';
import type { EditableFields, RecordFormContext } from './record-form';

type RouteParams = Record<'petId' | 'recordId', string> & { copyOf?: string; typeId?: string };

/**
 * A copy records that the same thing happened again, and nothing has been paid back for it yet. A
 * schedule (`start`) is copied as it is.
 */
function createCopy<Source extends object>(record: Source, today: CalendarDate): Source {
  return {
    ...record,
    ...('date' in record && { date: today }),
    ...('reimbursedAmount' in record && { reimbursedAmount: null }),
  };
}

/** `null` if the pet or the record is unknown or deleted. */
export function selectFormContext<Table extends RecordTableName>(
  state: RootState,
  table: Table,
  { petId, recordId, copyOf, typeId = '' }: RouteParams,
): RecordFormContext<Table> | null {
  const isNew = recordId === NEW_RECORD_ID;
  const sourceId = isNew ? copyOf : recordId;
  const records = selectRecordsByPetId(state, petId);
  const record = sourceId ? selectRow(state, table, { id: sourceId, petId }) : undefined;
  if (!records || (sourceId && !record)) return null;

  const formatter = selectFormatter(state);
  const { now, today } = selectLocalTime(state);
  return {
    ...formatter.options,
    formatter,
    pet: records.pet,
    records,
    record: isNew && record ? createCopy(record, today) : record,
    savedRecord: isNew ? undefined : record,
    presetTypeId: selectLookupIndex(state).get(typeId)?.id,
    now,
    today,
  };
}

/** The editor of the route's `recordId`: an existing record, a new one, or a copy of `copyOf`. */
export function RecordEditor<
  Table extends RecordTableName,
  Values extends FieldValues,
  Fields extends EditableFields<Table>,
>(props: RecordEditorProps<Table, Values, Fields>): ReactNode {
  const { petId, recordId, copyOf, typeId } = useLocalSearchParams<RouteParams>();
  const { table } = props.recordForm;
  const store = useAppStore();
  // Read once, so that a change which sync delivers cannot replace or discard the user's input.
  const context = useMemo(
    () => selectFormContext(store.getState(), table, { petId, recordId, copyOf, typeId }),
    [store, table, petId, recordId, copyOf, typeId],
  );
  if (!context) return <NotFoundScreen />;
  return <RecordEditorForm key={`${petId}/${recordId}`} {...props} context={context} />;
}
