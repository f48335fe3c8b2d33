import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import type { ImportIssue } from '@pet-records/domain/spreadsheets/errors';
import type { ParsedSheet, Reference } from '@pet-records/domain/spreadsheets/import-types';
import { planImport } from '@pet-records/domain/spreadsheets/planning/plan-import';
import type { ImportPlan } from '@pet-records/domain/spreadsheets/planning/import-plan';

import type { AppThunk } from '../create-store';
import { selectLocalTime } from '../household/household-time';
import { selectStoredLookupItems } from '../lookups/lookup-selectors';
import { selectAvailablePetSlots, selectPet } from '../pets/pet-selectors';
import { selectFormatter } from '../settings/settings';
import { ignoreProgress, runIncrementalTask, type TimeSlicer } from '../tasks/time-slicer';
import {
  analyzeSheets,
  type ImportChoices,
  type SheetAnalysis,
  suggestSheetIndex,
} from './analyze-sheets';
import { selectHousehold } from './household';
import type { ImportSource } from './import-source';

type ReadableSheet = SheetAnalysis & { parsed: ParsedSheet };

export interface ImportPreview {
  source: ImportSource;
  choices: ImportChoices;
  /** The sheet to which `choices` apply; `undefined` if all sheets are imported together. */
  selectedSheet: SheetAnalysis | undefined;
  /** The sheets of `plan.outcomes`. */
  includedSheets: ReadableSheet[];
  /** The others: of an unknown kind, of media, or with a question while all sheets are selected. */
  skippedSheets: SheetAnalysis[];
  plan: ImportPlan;
  /** The issues that a choice resolves. Nothing can be saved while there is one. */
  questions: ImportIssue[];
}

/** Plans against the current state of the store. */
export function planSheets(
  { source, choices, includedSheets }: Pick<ImportPreview, 'source' | 'choices' | 'includedSheets'>,
  reportProgressAndYield: TimeSlicer,
): AppThunk<Promise<ImportPlan>> {
  return (_dispatch, getState, { services }) => {
    const state = getState();
    if (choices.petId && !selectPet(state, choices.petId)) {
      throw new UserFacingError(createMessage('spreadsheets.import.petDeleted'));
    }
    const parsedSheets = includedSheets.map(({ parsed }) => parsed);
    const task = planImport(parsedSheets, {
      ...choices,
      ...selectHousehold(state),
      ...selectLocalTime(state),
      storedLookupItems: selectStoredLookupItems(state),
      availablePetSlots: selectAvailablePetSlots(state, services.clock.getEpochMs()),
      generateId: services.generateId,
      formatter: selectFormatter(state),
      vocabulary: source.vocabulary,
    });
    return runIncrementalTask(task, 'spreadsheets.progress.comparing', reportProgressAndYield);
  };
}

function listQuestions({ issues }: { issues: ImportIssue[] }): ImportIssue[] {
  return issues.filter(({ question }) => question);
}

function needsChoice(parsed: ParsedSheet): boolean {
  const firstPet = parsed.rows[0]?.values.petId as Reference | undefined;
  return firstPet?.label === null || listQuestions(parsed).length > 0;
}

/** Computes what an import would save, and changes nothing. */
export function previewImport(
  source: ImportSource,
  userChoices: ImportChoices,
  reportProgressAndYield = ignoreProgress,
): AppThunk<Promise<ImportPreview>> {
  return async (dispatch, getState) => {
    const sheetIndex = userChoices.sheetIndex ?? suggestSheetIndex(source);
    const choices = { ...userChoices, sheetIndex };
    const analyses = await runIncrementalTask(
      analyzeSheets(getState(), source, choices),
      'spreadsheets.progress.checking',
      reportProgressAndYield,
    );
    const selectedSheet = sheetIndex === 'all' ? undefined : analyses[0];
    const isIncluded = (analysis: SheetAnalysis): analysis is ReadableSheet =>
      analysis.parsed !== null && (analysis === selectedSheet || !needsChoice(analysis.parsed));
    const includedSheets = analyses.filter(isIncluded);
    const selection = { source, choices, includedSheets };
    const plan = await dispatch(planSheets(selection, reportProgressAndYield));
    return {
      ...selection,
      selectedSheet,
      skippedSheets: analyses.filter((analysis) => !isIncluded(analysis)),
      plan,
      questions: [...includedSheets.map(({ parsed }) => parsed), ...plan.outcomes].flatMap(
        listQuestions,
      ),
    };
  };
}

/** The number of the file's rows that `plan` adds or applies. */
export function countImportedRows({ outcomes }: ImportPlan): number {
  return outcomes.reduce((sum, outcome) => sum + outcome.addedCount + outcome.updatedCount, 0);
}
