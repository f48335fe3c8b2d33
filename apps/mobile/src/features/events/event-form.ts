import { eventFields } from '@pet-records/domain/tables/definitions/events';
import * as v from 'valibot';

import { type CostValues, createCostEntries, getCostValues } from '../../shared/forms/cost-form';
import { fromOptionalText } from '../../shared/forms/form-schemas';
import type { RecordForm } from '../../shared/records/record-form';

interface EventValues extends CostValues {
  typeId: string;
  date: string;
  details: string;
}

export const eventForm: RecordForm<'events', EventValues> = {
  table: 'events',
  allowsMultiplePets: true,
  getInitialValues: ({ record, today, locale, currency, presetTypeId }) => ({
    typeId: record?.typeId ?? presetTypeId ?? '',
    date: record?.date ?? today,
    details: record?.details ?? '',
    ...getCostValues({ record, locale, currency }),
  }),
  createSchema: ({ record, locale, currency }) =>
    v.object({
      typeId: eventFields.typeId,
      date: eventFields.date,
      details: fromOptionalText(eventFields.details),
      ...createCostEntries({ record, locale, currency }),
    }),
};
