import {
  type ColumnMapping,
  isNotesHeader,
  listUnmappedColumns,
  suggestColumnMapping,
} from '@pet-records/domain/csv/column-mapping';
import { assertCsvSize, decodeCsv, type DecodedCsv } from '@pet-records/domain/csv/decode';
import { type CsvError, CsvInputError } from '@pet-records/domain/csv/errors';
import type { CsvParseOptions, ParsedCsv } from '@pet-records/domain/csv/import-types';
import { parseCsvRows } from '@pet-records/domain/csv/parse-rows';
import { type ImportPlan, planCsvImport } from '@pet-records/domain/csv/plan-import';
import { type CsvSheet, readCsvSheet } from '@pet-records/domain/csv/read-sheet';
import { suggestTable } from '@pet-records/domain/csv/suggest-table';
import { unpivotPetColumns } from '@pet-records/domain/csv/unpivot-sheet';

import type { PickedFile } from '../../services/file-exchange';
import type { AppThunk } from '../create-store';
import { selectToday } from '../household/household-time';
import { enqueueWrite } from '../persistence/write-queue';
import { writeNewPets } from '../pets/create-pets';
import { selectAvailablePetSlots, selectPet } from '../pets/pet-selectors';
import { type TimeSlicer, runIncrementalTask, ignoreProgress } from '../tasks/time-slicer';
import { writeRowsInOrder } from '../tasks/write-rows-in-order';
import { selectHousehold } from './household';

interface CsvFile {
  name: string;
  bytes: Uint8Array;
}

/** What the user has chosen in the preview. Whatever is absent is taken from the file. */
export interface ImportChoices extends Partial<
  Omit<CsvParseOptions, 'locale' | 'timeZone' | 'pet'>
> {
  encoding?: string;
  petId?: string;
}

export interface ImportPreview {
  file: CsvFile;
  choices: ImportChoices;
  decoding: Omit<DecodedCsv, 'text'>;
  sheet: CsvSheet;
  mapping: ColumnMapping;
  unmappedHeaders: string[];
  keepsOtherColumns: boolean;
  parsed: ParsedCsv;
  counts: Omit<ImportPlan, 'rows' | 'errors'>;
  /** The errors that a choice resolves. Nothing can be saved while there is one. */
  questions: CsvError[];
  /** The rows that will be left out, by line. */
  rowErrors: CsvError[];
}

/** Releases `file`. Rejects with a `CsvInputError`, without reading it, above the size limit. */
export async function readCsvFile(file: PickedFile): Promise<CsvFile> {
  try {
    assertCsvSize(file.byteCount);
    return { name: file.name, bytes: await file.readRange(0, file.byteCount) };
  } finally {
    file.releaseCopy();
  }
}

function planImport(
  { parsed, choices: { petId } }: Pick<ImportPreview, 'parsed' | 'choices'>,
  generateId: () => string,
  reportProgressAndYield: TimeSlicer,
): AppThunk<Promise<ImportPlan>> {
  return (_dispatch, getState, { services }) => {
    const state = getState();
    if (petId && !selectPet(state, petId)) {
      throw new CsvInputError('That pet has been deleted. Choose another one.');
    }
    const nowMs = services.clock.getEpochMs();
    const task = planCsvImport(parsed, selectHousehold(state), {
      petId,
      generateId,
      nowMs,
      today: selectToday(state),
      availablePetSlots: selectAvailablePetSlots(state, nowMs),
    });
    return runIncrementalTask(task, 'spreadsheets.progress.comparing', reportProgressAndYield);
  };
}

/**
 * Computes what an import would save, and changes nothing.
 *
 * @param source A file, or an earlier preview, whose sheet is reused while the encoding is the same.
 */
export function previewImport(
  source: CsvFile | ImportPreview,
  choices: ImportChoices,
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<ImportPreview>> {
  return async (dispatch, getState) => {
    const file = 'file' in source ? source.file : source;

    async function readSheet(): Promise<Pick<ImportPreview, 'decoding' | 'sheet'>> {
      if ('file' in source && source.choices.encoding === choices.encoding) return source;
      const { text, ...decoding } = decodeCsv(file.bytes, choices.encoding);
      const sheet = await runIncrementalTask(
        readCsvSheet(text),
        'spreadsheets.progress.reading',
        reportProgressAndYield,
      );
      const petNames = selectHousehold(getState()).pets.map(({ pet }) => pet.name);
      return { decoding, sheet: unpivotPetColumns(sheet, petNames) };
    }

    const { decoding, sheet } = await readSheet();
    const table = choices.table ?? suggestTable(sheet.headers, file.name);
    const mapping = choices.mapping ?? suggestColumnMapping(sheet.headers, table);
    const unmappedHeaders = listUnmappedColumns(sheet, mapping).map(({ header }) => header);
    const keepsOtherColumns = choices.keepsOtherColumns ?? unmappedHeaders.some(isNotesHeader);
    const { locale, timeZone } = getState().environment;
    const pet = choices.petId && selectPet(getState(), choices.petId)?.name;
    const task = parseCsvRows(sheet, {
      ...choices,
      table,
      mapping,
      keepsOtherColumns,
      locale,
      timeZone,
      pet,
    });
    const parsed = await runIncrementalTask(
      task,
      'spreadsheets.progress.checking',
      reportProgressAndYield,
    );
    // The rows of this plan are discarded, so they need no ids.
    const {
      rows,
      errors: planErrors,
      ...counts
    } = await dispatch(planImport({ parsed, choices }, () => '', reportProgressAndYield));
    const errors = [...parsed.errors, ...planErrors];
    const questions = errors.filter((error) => error.question);
    const rowErrors = errors
      .filter((error) => !error.question)
      .sort((first, second) => (first.lineNumber ?? 0) - (second.lineNumber ?? 0));
    return {
      file,
      choices,
      decoding,
      sheet,
      mapping,
      unmappedHeaders,
      keepsOtherColumns,
      parsed,
      counts,
      questions,
      rowErrors,
    };
  };
}

/** Saves the readable rows of `preview` and resolves to their number, less the duplicates. */
export function saveImport(
  preview: ImportPreview,
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<number>> {
  return (dispatch) =>
    dispatch(
      enqueueWrite(async (writer) => {
        const [openQuestion] = preview.questions;
        if (openQuestion) throw new CsvInputError(openQuestion.message);
        // A sync or another import may have changed the store since the preview.
        const plan = await dispatch(
          planImport(preview, writer.services.generateId, reportProgressAndYield),
        );
        const otherRows = plan.rows.filter(({ table }) => table !== 'pets');
        await writeRowsInOrder(
          writer,
          otherRows,
          'spreadsheets.progress.saving',
          reportProgressAndYield,
        );
        const newPets = plan.rows.flatMap(({ table, row }) =>
          table === 'pets' ? { id: row.id, fields: row } : [],
        );
        await writeNewPets(writer, newPets);
        return plan.addedCount;
      }),
    );
}
