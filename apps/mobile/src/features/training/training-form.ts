import { formatDecimalInput } from '@pet-records/domain/formatting/decimal';
import { trainingEntryFields } from '@pet-records/domain/schemas/table-fields';
import * as v from 'valibot';

import type { RecordForm } from '../../records/editor/record-form';
import {
  fromDecimalText,
  fromOptionalText,
  fromRequiredText,
  toCostText,
} from '../../records/forms/form-schemas';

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
