import { formatDecimalInput } from '@pet-records/domain/numbers/decimal';
import { trainingEntryFields } from '@pet-records/domain/tables/definitions/training-entries';
import * as v from 'valibot';

import type { RecordForm } from '../../shared/records/record-form';
import {
  fromDecimalText,
  fromOptionalText,
  fromRequiredText,
  toCostText,
} from '../../shared/forms/form-schemas';

export interface TrainingValues {
  type: string;
  date: string;
  rating: number | null;
  score: string;
  comments: string;
  cost: string;
}

export const trainingForm: RecordForm<'trainingEntries', TrainingValues> = {
  table: 'trainingEntries',
  title: 'Training entry',
  allowsMultiplePets: true,
  getInitialValues: ({ record, today, locale }) => ({
    type: record?.type ?? '',
    date: record?.date ?? today,
    rating: record?.rating ?? null,
    score: typeof record?.score === 'number' ? formatDecimalInput(record.score, locale) : '',
    comments: record?.comments ?? '',
    cost: toCostText(record?.cost, locale),
  }),
  createSchema: ({ locale }) =>
    v.object({
      type: fromRequiredText(trainingEntryFields.type),
      date: trainingEntryFields.date,
      rating: v.nonOptional(trainingEntryFields.rating),
      score: fromDecimalText(trainingEntryFields.score, locale),
      comments: fromOptionalText(trainingEntryFields.comments),
      cost: fromDecimalText(trainingEntryFields.cost, locale),
    }),
};
