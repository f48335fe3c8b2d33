import {
  getDatePart,
  isCalendarDate,
  joinDateTime,
  type LocalDateTime,
} from '@pet-records/domain/calendar/calendar-date';
import { findScheduleRestart } from '@pet-records/domain/care/late-doses';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { StoredDose } from '../../store/care/care-selectors';
import { selectToday } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { FieldRow } from '../../ui/inputs/field-row';
import type { Option } from '../../ui/option';
import { CheckboxField, SegmentedField } from '../forms/choice-fields';
import { DateField, TimeField } from '../forms/date-time-fields';
import { CostField, TextField } from '../forms/text-fields';
import type { FormControl } from '../forms/use-field';
import type { DoseValues } from './dose-form';

const STATUS_OPTIONS: readonly Option<DoseValues['status']>[] = [
  { value: 'done', label: 'Done' },
  { value: 'skipped', label: 'Skipped' },
];

interface DoseFieldsProps {
  control: FormControl<DoseValues>;
  dose: StoredDose;
}

function RestartField({ control, dose }: DoseFieldsProps): ReactNode {
  const { formatShortDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const date = useWatch({ control, name: 'date' });
  const restart =
    isCalendarDate(date) &&
    findScheduleRestart(dose.records, dose.entry, dose, joinDateTime(date, '00:00'));
  if (!restart) return null;

  const formatDay = (dateTime: LocalDateTime): string =>
    formatShortDate(getDatePart(dateTime), today);
  const label = `Count the next dose from this day: ${formatDay(restart.nextOccurrence)} instead of ${formatDay(restart.plannedOccurrence)}`;
  return <CheckboxField control={control} name="restartsSchedule" label={label} />;
}

export function DoseFields({ control, dose }: DoseFieldsProps): ReactNode {
  const isDone = useWatch({ control, name: 'status' }) === 'done';
  return (
    <>
      <SegmentedField control={control} name="status" label="Status" options={STATUS_OPTIONS} />
      {isDone && (
        <>
          <FieldRow>
            <DateField control={control} name="date" label="Date given" />
            <TimeField control={control} name="time" label="Time given" />
          </FieldRow>
          <RestartField control={control} dose={dose} />
        </>
      )}
      <TextField control={control} name="notes" label="Note" multiline />
      <CostField control={control} name="cost" />
    </>
  );
}
