import type { Schedule } from '@pet-records/domain/calendar/recurrence';
import { getRecurrenceStartAfterEdit } from '@pet-records/domain/care/recurrence-start';
import type { HealthEntry } from '@pet-records/domain/schemas/tables';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import type { FormControl } from '../../records/forms/use-field';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectRow } from '../../store/tables/row-selectors';
import { createScheduleSchema, type HealthValues } from './health-form';

/** The schedule that saving would store, or `null` while one of its fields is invalid. */
export function useDraftSchedule(
  control: FormControl<HealthValues>,
  savedEntry: HealthEntry | undefined,
): Schedule | null {
  const { locale } = useFormatter().options;
  const currentEntry = useAppSelector(
    (state) => savedEntry && selectRow(state, 'healthEntries', savedEntry),
  );
  const { success, output } = v.safeParse(createScheduleSchema(locale), useWatch({ control }));
  if (!success) return null;
  return { ...output, recurrenceStart: getRecurrenceStartAfterEdit(currentEntry, output.start) };
}
