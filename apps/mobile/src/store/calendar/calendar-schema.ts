import { localDateTimeSchema } from '@pet-records/domain/schemas/fields';
import * as v from 'valibot';

export const calendarSchema = v.object({
  /** The events that this device has exported. It holds only ids and times, since it outlives them. */
  exportedStarts: v.optional(v.record(v.string(), localDateTimeSchema), {}),
});
