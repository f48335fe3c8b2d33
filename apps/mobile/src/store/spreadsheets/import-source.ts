import {
  assertFileSize,
  readSpreadsheet,
  type Spreadsheet,
} from '@pet-records/domain/spreadsheets/files/read-spreadsheet';
import { loadVocabulary, type Vocabulary } from '@pet-records/domain/spreadsheets/vocabulary';

import type { PickedFile } from '../../services/file-exchange';
import type { AppThunk } from '../create-store';
import { ignoreProgress } from '../tasks/time-slicer';

interface ImportFile {
  name: string;
  bytes: Uint8Array;
}

/** A file split into sheets, which every preview of it shares. */
export interface ImportSource extends Spreadsheet {
  file: ImportFile;
  vocabulary: Vocabulary;
}

/** Releases `file`. Rejects with an `InputError`, without reading it, above the size limit. */
export async function readPickedFile(file: PickedFile): Promise<ImportFile> {
  try {
    assertFileSize(file.byteCount);
    return { name: file.name, bytes: await file.readRange(0, file.byteCount) };
  } finally {
    file.releaseCopy();
  }
}

/** @param encoding The WHATWG name of a CSV file's encoding, which is otherwise detected. */
export function openImportSource(
  file: ImportFile,
  encoding?: string,
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<ImportSource>> {
  return async (_dispatch, getState) => {
    const vocabulary = await loadVocabulary(() =>
      reportProgressAndYield('spreadsheets.progress.reading', 0),
    );
    const options = { locale: getState().environment.locale, vocabulary, encoding };
    const spreadsheet = await readSpreadsheet(file.bytes, options, (fraction) =>
      reportProgressAndYield('spreadsheets.progress.reading', fraction),
    );
    return { ...spreadsheet, file, vocabulary };
  };
}
