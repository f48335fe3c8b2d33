import { createLocalTime } from '@pet-records/domain/calendar/local-time';
import { listLookupOptions } from '@pet-records/domain/lookups/labels';
import { IMPORT_TABLE_NAMES } from '@pet-records/domain/spreadsheets/columns';
import type { ParseChoices, ParsedSheet } from '@pet-records/domain/spreadsheets/import-types';
import { getNameKey } from '@pet-records/domain/spreadsheets/name-key';
import {
  type ClassifiedSheet,
  classifySheet,
} from '@pet-records/domain/spreadsheets/parsing/classify-sheet';
import { listUnmappedIndexes } from '@pet-records/domain/spreadsheets/parsing/column-mapping';
import { parseRows } from '@pet-records/domain/spreadsheets/parsing/parse-rows';
import { readSettings } from '@pet-records/domain/spreadsheets/parsing/read-settings';
import { isNamedAfterTable } from '@pet-records/domain/spreadsheets/parsing/suggest-table';
import type { PlanChoices } from '@pet-records/domain/spreadsheets/planning/import-plan';
import { containsStem, type Vocabulary } from '@pet-records/domain/spreadsheets/vocabulary';
import type { TableName } from '@pet-records/domain/tables/tables';
import { type IncrementalTask, nestTask } from '@pet-records/domain/utilities/incremental-task';

import { selectCurrency } from '../household/household-settings';
import { selectLocalTime } from '../household/household-time';
import { selectLookupIndex } from '../lookups/lookup-selectors';
import { selectPets } from '../pets/pet-selectors';
import type { RootState } from '../root-reducer';
import { selectFormatter } from '../settings/settings';
import type { ImportSource } from './import-source';

/** What the user has chosen in the preview. Whatever is absent is taken from the file. */
export interface ImportChoices extends ParseChoices, PlanChoices {
  sheetIndex?: number | 'all';
  table?: TableName;
}

export interface SheetAnalysis extends ClassifiedSheet {
  unmappedIndexes: number[];
  keepsOtherColumns: boolean;
  /** `null` if the table is unknown, or cannot be imported. */
  parsed: ParsedSheet | null;
}

/** An exported workbook is imported whole, and any other one sheet by sheet. */
export function suggestSheetIndex({ sheets, vocabulary }: ImportSource): number | 'all' {
  const tableSheets = sheets.filter((sheet) =>
    IMPORT_TABLE_NAMES.some((table) => isNamedAfterTable(sheet, table, vocabulary)),
  );
  return tableSheets.length > 1 ? 'all' : sheets.indexOf(tableSheets[0] ?? sheets[0]);
}

function* parseSheet(
  state: RootState,
  classified: ClassifiedSheet,
  choices: ImportChoices,
  vocabulary: Vocabulary,
  timeZone: string,
): IncrementalTask<SheetAnalysis> {
  const { sheet, table } = classified;
  const mapping = choices.mapping ?? classified.mapping;
  const unmappedIndexes = listUnmappedIndexes(sheet, mapping);
  const keepsOtherColumns =
    choices.keepsOtherColumns ??
    unmappedIndexes.some((index) =>
      containsStem(sheet.headers[index] ?? '', 'columns.words.remark', vocabulary),
    );
  const analysis = { sheet, table, mapping, unmappedIndexes, keepsOtherColumns };
  if (!table || !IMPORT_TABLE_NAMES.includes(table)) return { ...analysis, parsed: null };

  // Owners keep a sheet for each pet, and name it after the pet.
  const sheetKey = mapping.pet === undefined && getNameKey(sheet.name ?? '');
  const parsed = yield* parseRows(sheet, {
    ...choices,
    table,
    mapping,
    keepsOtherColumns,
    vocabulary,
    timeZone,
    today: createLocalTime(selectLocalTime(state).nowMs, timeZone).today,
    pet: selectPets(state).find(({ name }) => getNameKey(name) === sheetKey)?.name,
    locale: state.environment.locale,
    currency: selectCurrency(state),
    formatMessage: selectFormatter(state).formatMessage,
  });
  return { ...analysis, parsed };
}

/** Classifies and parses the sheets that `choices.sheetIndex` selects. */
export function* analyzeSheets(
  state: RootState,
  { sheets, file, vocabulary }: ImportSource,
  choices: ImportChoices,
): IncrementalTask<SheetAnalysis[]> {
  const types = listLookupOptions(selectLookupIndex(state), 'observationType');
  const options = {
    vocabulary,
    formatMessage: selectFormatter(state).formatMessage,
    table: choices.table,
    fileName: sheets.length === 1 ? file.name : '',
    petNames: selectPets(state).map(({ name }) => name),
    typeLabels: types.map(({ label }) => label),
  };
  const classifiedSheets: ClassifiedSheet[] = [];
  for (const [index, sheet] of sheets.entries()) {
    if (choices.sheetIndex !== 'all' && choices.sheetIndex !== index) continue;
    classifiedSheets.push(yield* classifySheet(sheet, options));
  }

  // The sheet of settings comes first, as it says in which zone the times of the others are.
  const isSettings = ({ table }: ClassifiedSheet): number => Number(table === 'householdSettings');
  classifiedSheets.sort((first, second) => isSettings(second) - isSettings(first));
  const analyses: SheetAnalysis[] = [];
  for (const [index, classified] of classifiedSheets.entries()) {
    const timeZone = readSettings(analyses[0]?.parsed).timeZone ?? selectLocalTime(state).timeZone;
    const task = parseSheet(state, classified, choices, vocabulary, timeZone);
    analyses.push(yield* nestTask(task, index, classifiedSheets.length));
  }
  return analyses;
}
