import { pickChangedFields } from '../../sync/row-versions';
import { TABLE_NAMES } from '../../tables/tables';
import { type IncrementalTask, nestTask } from '../../utilities/incremental-task';
import type { ParsedSheet } from '../import-types';
import { type FileSettings, readSettings } from '../parsing/read-settings';
import { createLookupResolver, type FileItem } from './lookup-resolver';
import { planSheet } from './plan-sheet';
import type { ImportPlan, PlanOptions, SheetOutcome } from './import-plan';
import { createReferenceResolver } from './resolve-references';

function planSettings(
  sheet: ParsedSheet,
  { pets, timeZone, formatter }: PlanOptions,
): FileSettings {
  const { currency } = formatter.options;
  return pets.length === 0 ? pickChangedFields({ timeZone, currency }, readSettings(sheet)) : {};
}

/** What to write for `sheets`, in time linear in their and the household's row counts. */
export function* planImport(
  sheets: readonly ParsedSheet[],
  options: PlanOptions,
): IncrementalTask<ImportPlan> {
  const plan: ImportPlan = { newRows: {}, updates: [], settings: {}, outcomes: [] };
  const lookupResolver = createLookupResolver(plan, options);
  const referenceResolver = createReferenceResolver(options, lookupResolver);
  const context = { ...options, ...lookupResolver, ...referenceResolver, plan };
  // A table follows those that its rows refer to.
  const orderedSheets = TABLE_NAMES.flatMap((name) => sheets.filter(({ table }) => table === name));

  for (const [index, sheet] of orderedSheets.entries()) {
    const outcome: SheetOutcome = {
      table: sheet.table,
      addedCount: 0,
      updatedCount: 0,
      duplicateCount: 0,
      overLimitCount: 0,
      differences: [],
      issues: [],
    };
    plan.outcomes[sheets.indexOf(sheet)] = outcome;
    if (sheet.table === 'householdSettings') {
      plan.settings = planSettings(sheet, options);
    } else if (sheet.table === 'lookupItems') {
      yield* lookupResolver.importItems(sheet.rows.map(({ values }) => values as FileItem));
      outcome.addedCount = plan.newRows.lookupItems?.length ?? 0;
    } else {
      yield* nestTask(planSheet(sheet, outcome, context), index, orderedSheets.length);
    }
  }
  return plan;
}
