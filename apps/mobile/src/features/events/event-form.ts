import { eventFields } from '@pet-records/domain/schemas/table-fields';
import * as v from 'valibot';

import type { RecordForm } from '../../records/editor/record-form';
import { fromDecimalText, fromOptionalText, toCostText } from '../../records/forms/form-schemas';

interface EventValues {
  typeId: string;
  date: string;
  details: string;
  cost: string;
}

export const eventForm: RecordForm<'events', EventValues> = {
  table: 'events',
  title: 'Event',
  allowsMultiplePets: true,
  getInitialValues: ({ record, today, locale }) => ({
    typeId: record?.typeId ?? '',
    date: record?.date ?? today,
    details: record?.details ?? '',
    cost: toCostText(record?.cost, locale),
  }),
  createSchema: ({ locale }) =>
    v.object({
      typeId: eventFields.typeId,
      date: eventFields.date,
      details: fromOptionalText(eventFields.details),
      cost: fromDecimalText(eventFields.cost, locale),
    }),
};
