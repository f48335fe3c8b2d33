import { trainingEntryFields } from '../../tables/definitions/training-entries';
import { parseCost, parseRating, parseScore } from '../cells/numbers';
import type { ImportTableName } from '../columns';
import type { SheetContext } from '../conventions';
import type { ImportedRow } from '../import-types';
import {
  combineReaders,
  createNotesReader,
  createNumberReader,
  createTextReader,
  type Reader,
} from './column-readers';
import { createPetReader } from './pet-reader';
import { createCommonReaders, createPetNameReader, createRecordDateReader } from './record-readers';
import { createAppointmentReader, createHealthEntryReader } from './schedule-readers';
import { createWeightReader } from './weight-reader';

export const ROW_READER_FACTORIES: {
  [Table in ImportTableName]: (context: SheetContext) => Reader<ImportedRow<Table>>;
} = {
  pets: createPetReader,
  weights: createWeightReader,
  events: (context) =>
    combineReaders<ImportedRow<'events'>>({
      ...createCommonReaders(context),
      date: createRecordDateReader(context),
    }),
  appointments: createAppointmentReader,
  healthEntries: createHealthEntryReader,
  trainingEntries: (context) =>
    combineReaders<ImportedRow<'trainingEntries'>>({
      pet: createPetNameReader(context),
      date: createRecordDateReader(context),
      type: createTextReader(context, 'type', trainingEntryFields.type),
      rating: createNumberReader(context, 'rating', parseRating, trainingEntryFields.rating),
      score: createNumberReader(context, 'score', parseScore, trainingEntryFields.score),
      comments: createNotesReader(context, 'comments', trainingEntryFields.comments),
      cost: createNumberReader(context, 'cost', parseCost, trainingEntryFields.cost),
    }),
};
