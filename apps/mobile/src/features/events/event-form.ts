import { eventFields } from '@pet-records/domain/tables/definitions/events';
import * as v from 'valibot';

import type { RecordForm } from '../../shared/records/record-form';
import { fromDecimalText, fromOptionalText, toCostText } from '../../shared/forms/form-schemas';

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
