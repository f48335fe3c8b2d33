import { formatDecimalInput } from '@pet-records/domain/numbers/decimal';
import { trainingEntryFields } from '@pet-records/domain/tables/definitions/training-entries';
import * as v from 'valibot';

import { type CostValues, createCostEntries, getCostValues } from '../../shared/forms/cost-form';
import {
  fromDecimalText,
  fromOptionalText,
  fromRequiredText,
} from '../../shared/forms/form-schemas';
import type { RecordForm } from '../../shared/records/record-form';

interface TrainingValues extends CostValues {
  type: string;
  date: string;
  rating: number | null;
  score: string;
  comments: string;
}

export const trainingForm: RecordForm<'trainingEntries', TrainingValues> = {
  table: 'trainingEntries',
  allowsMultiplePets: true,
  getInitialValues: ({ record, today, locale, currency }) => ({
    type: record?.type ?? '',
    date: record?.date ?? today,
    rating: record?.rating ?? null,
    score: typeof record?.score === 'number' ? formatDecimalInput(record.score, locale) : '',
    comments: record?.comments ?? '',
    ...getCostValues({ record, locale, currency }),
  }),
  createSchema: ({ record, locale, currency }) =>
    v.object({
      type: fromRequiredText(trainingEntryFields.type),
      date: trainingEntryFields.date,
      rating: v.nonOptional(trainingEntryFields.rating),
      score: fromDecimalText(trainingEntryFields.score, locale),
      comments: fromOptionalText(trainingEntryFields.comments),
      ...createCostEntries({ record, locale, currency }),
    }),
};
