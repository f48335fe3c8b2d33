import { getDatePart, isInRange } from '../../calendar/calendar-date';
import { getLogDateTime } from '../../tables/definitions/health-logs';
import { formatLogStatus } from '../../care/status-text';
import { sumCosts } from '../../costs/cost-totals';
import { getFirstLine, truncateText } from '../../formatting/text';
import { getLookupLabel } from '../../lookups/labels';
import type { PetRecords } from '../../tables/tables';
import type { ReportBlock, ReportContext, TableColumn } from '../report-model';
import {
  createCostTables,
  createNotes,
  DATE_COLUMN,
  DETAILS_COLUMN,
  formatDateTimeLines,
  joinLines,
  listRowsInRange,
  TYPE_COLUMN,
} from './common-blocks';
import { formatCourse, formatTreatment, listEntriesInRange } from './treatments';

const ENTRY_COLUMNS: TableColumn[] = [
  { ...DATE_COLUMN, label: 'Start' },
  TYPE_COLUMN,
  DETAILS_COLUMN,
];

const DOSE_COLUMNS: TableColumn[] = [
  { label: 'Treatment', widthPercent: 32, isEmphasized: true, isStacked: true },
  { label: 'Due', widthPercent: 26 },
  { label: 'Status and notes', widthPercent: 28 },
];

/** A title repeats on every dose, so a long one is cut. The entry's own row has it in full. */
const MAX_TITLE_LENGTH = 70;

/** Lists every entry that runs during the range. Its cost counts only if it also starts there. */
export function createHealthBlocks(
  { healthEntries, healthLogs }: PetRecords,
  { range, lookupIndex, formatter }: ReportContext,
): ReportBlock[] {
  const entryItems = listEntriesInRange(healthEntries, range).map((entry) => ({
    cells: [
      formatDateTimeLines(entry.start, formatter),
      getLookupLabel(lookupIndex, entry.typeId),
      joinLines(entry.details, formatCourse(entry, formatter)),
    ],
    cost: isInRange(getDatePart(entry.start), range) ? entry.cost : null,
  }));

  const titlesByEntryId = new Map(
    healthEntries.map(({ id, typeId, details }) => {
      const title = formatTreatment({ typeId, details: getFirstLine(details) }, lookupIndex);
      return [id, truncateText(title, MAX_TITLE_LENGTH)];
    }),
  );
  const doseItems = listRowsInRange(healthLogs, range, getLogDateTime).flatMap((log) => {
    const title = titlesByEntryId.get(log.healthEntryId);
    if (title === undefined) return [];
    const status = joinLines(
      formatLogStatus(
        { ...log, occurrenceStart: log.occurrenceStart ?? getLogDateTime(log) },
        formatter,
      ),
      log.notes,
    );
    return {
      cells: [title, formatter.formatDateTime(log.occurrenceStart ?? getLogDateTime(log)), status],
      cost: log.cost,
    };
  });

  const hasTwoTotals = sumCosts(entryItems) > 0 && sumCosts(doseItems) > 0;
  const total = formatter.formatCost(sumCosts([...entryItems, ...doseItems]));
  return [
    ...createCostTables('Health entries', ENTRY_COLUMNS, entryItems, formatter),
    ...createCostTables('Dose history', DOSE_COLUMNS, doseItems, formatter),
    ...createNotes(
      'Total health costs',
      hasTwoTotals ? `${total} for entries and doses together` : null,
    ),
  ];
}
