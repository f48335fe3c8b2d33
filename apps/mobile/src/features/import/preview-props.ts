import type { CsvAmbiguity } from '@pet-records/domain/csv/errors';

import type { ImportPreview } from '../../store/spreadsheets/import-csv';
import type { ImportFlow } from './use-import';

export interface PreviewProps {
  flow: ImportFlow;
  preview: ImportPreview;
}

export function findQuestionText(
  preview: ImportPreview,
  question: CsvAmbiguity,
): string | undefined {
  return preview.questions.find((error) => error.question === question)?.message;
}
