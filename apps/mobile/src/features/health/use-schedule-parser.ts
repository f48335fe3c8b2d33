import type { Schedule } from '@pet-records/domain/calendar/recurrence';
import { getRecurrenceStartAfterEdit } from '@pet-records/domain/care/recurrence-start';
import * as v from 'valibot';

import { useFormatter } from '../../store/hooks';
import { createScheduleSchema } from './health-form';
import { useRouteEntry } from './use-route-entry';

/** Returns a function from form values to the schedule that saving would store; `null` if invalid. */
export function useScheduleParser(): (values: unknown) => Schedule | null {
  const schema = createScheduleSchema(useFormatter().options.locale);
  const currentEntry = useRouteEntry()?.entry;
  return (values) => {
    const { success, output } = v.safeParse(schema, values);
    if (!success) return null;
    return { ...output, recurrenceStart: getRecurrenceStartAfterEdit(currentEntry, output.start) };
  };
}
