import { FREE_PET_LIMIT } from '../../billing/entitlement';
import { createMessage, decodeMessage } from '../../messages/message';
import { getTableDefinition, type HealthEntry } from '../../tables/tables';
import {
  type IncrementalTask,
  nestTask,
  visitIncrementally,
} from '../../utilities/incremental-task';
import { listSheetFields } from '../columns';
import { catchInputError, getExcerpt, InputError } from '../errors';
import type { ParsedSheet } from '../import-types';
import { listNextDueRows } from '../parsing/next-due';
import { type FileRow, getChanges } from './compare-rows';
import type { LookupResolver } from './lookup-resolver';
import { matchRows, type RowMatch } from './match-rows';
import {
  addNewRow,
  type FieldValues,
  type ImportPlan,
  type PlanOptions,
  type SheetOutcome,
} from './import-plan';
import type { ReferenceResolver } from './resolve-references';
import { deriveImportedId } from './row-directory';

interface PlanContext extends PlanOptions, LookupResolver, ReferenceResolver {
  plan: ImportPlan;
}

/** Adds the pets or the records of `sheet` to the plan, and counts them in `outcome`. */
export function* planSheet(
  sheet: ParsedSheet,
  outcome: SheetOutcome,
  context: PlanContext,
): IncrementalTask<void> {
  const { table } = sheet;
  const { plan, differencePolicy, generateId, today } = context;
  const listFields = listSheetFields(table).filter(({ list }) => list);
  const usedFileIds = new Set<unknown>();

  function ensureItems(fields: FieldValues): void {
    for (const { name } of listFields) context.ensureItem(String(fields[name]));
  }

  /** Returns the new row's id, or `null` if it is left out. */
  function addRow({ row: { lineNumber, nextDue }, fields }: FileRow): string | null {
    if (table === 'pets' && outcome.addedCount >= context.availablePetSlots) {
      const parameters = { max: FREE_PET_LIMIT, name: getExcerpt(String(fields.name)) };
      outcome.issues.push({
        lineNumber,
        reason: createMessage('spreadsheets.row.petLimit', parameters),
      });
      outcome.overLimitCount += 1;
      return null;
    }
    const fileId = usedFileIds.has(fields.id) ? null : fields.id;
    const petId = fields.petId as string | undefined;
    const id = typeof fileId === 'string' ? deriveImportedId(fileId, petId) : generateId();
    usedFileIds.add(fileId);
    ensureItems(fields);
    addNewRow(plan, { table, id, fields });
    const dueRows = nextDue
      ? listNextDueRows({ ...fields, id } as HealthEntry, nextDue, today)
      : [];
    for (const dueRow of dueRows) addNewRow(plan, { ...dueRow, id: generateId() });
    outcome.addedCount += 1;
    return id;
  }

  function updateRow(fileRow: FileRow, { savedRow, differences }: RowMatch): void {
    const changes = getChanges(sheet, fileRow, differences);
    const { rule } = getTableDefinition(table);
    if (rule && !rule.isSatisfied({ ...savedRow, ...changes })) {
      outcome.issues.push({
        lineNumber: fileRow.row.lineNumber,
        reason: decodeMessage(rule.message),
      });
    } else {
      ensureItems(changes);
      plan.updates.push({ table, savedRow, changes });
      outcome.updatedCount += 1;
    }
  }

  function planRow(fileRow: FileRow, match: RowMatch | undefined): string | null {
    if (!match) return addRow(fileRow);
    if (match.differences.length === 0) {
      outcome.duplicateCount += 1;
      return match.savedRow.id;
    }
    outcome.differences.push({ lineNumber: fileRow.row.lineNumber, cells: match.differences });
    if (differencePolicy === 'update') updateRow(fileRow, match);
    return differencePolicy === 'add' ? addRow(fileRow) : match.savedRow.id;
  }

  const resolveRow = context.createRowResolver(sheet);
  const fileRows: FileRow[] = [];
  const resolving = visitIncrementally(sheet.rows, (row) => {
    if (outcome.issues[0]?.question) return;
    const result = catchInputError(() => resolveRow(row));
    if (!(result instanceof InputError)) return void fileRows.push({ row, fields: result });
    const { reason, question } = result;
    outcome.issues.push({ lineNumber: question ? null : row.lineNumber, reason, question });
  });
  yield* nestTask(resolving, 0, 3);
  const matches = yield* nestTask(matchRows(sheet, fileRows, context), 1, 3);
  for (const { fields } of matches.keys()) usedFileIds.add(fields.id);
  const planning = visitIncrementally(fileRows, (fileRow) =>
    context.registerRow(table, fileRow.row, fileRow.fields, planRow(fileRow, matches.get(fileRow))),
  );
  yield* nestTask(planning, 2, 3);
}
