import { compareChronologically, isInRange } from '../../calendar/calendar-date';
import { joinParts } from '../../formatting/text';
import type { RecordSummary } from '../../records/record-mappers';
import { listRecordSummaries } from '../../records/record-summaries';
import type { PetRecords } from '../../schemas/tables';
import type { ReportBlock, ReportContext, TableBlock } from '../report-model';
import { createNotes, createTables, RECORD_COLUMNS } from './common-blocks';
import { createTreatmentTables } from './current-treatments';
import { createWeightCharts } from './weights';

/** Each list has its own limit, so that weekly food purchases cannot displace last year's surgery. */
const MAX_ROW_COUNTS = { history: 20, doses: 10, events: 5 };

/** The doses that were skipped or have a note. */
function listNotableDoses(records: PetRecords, context: ReportContext): RecordSummary[] {
  return (['skipped', 'done'] as const).flatMap((status) =>
    listRecordSummaries(
      records,
      'healthLogs',
      context,
      (log) => log.status === status && (status === 'skipped' || log.notes !== null),
    ).map((dose) => ({ ...dose, texts: [`${dose.title}: ${status}`, ...dose.texts] })),
  );
}

function createRecentTables(
  heading: string,
  allSummaries: readonly RecordSummary[],
  maxRowCount: number,
  { range, time, formatter }: ReportContext,
): TableBlock[] {
  const summaries = allSummaries
    .filter(({ date }) => date <= time.today && isInRange(date, range))
    .sort((first, second) => compareChronologically(second.date, first.date));
  const rows = summaries.slice(0, maxRowCount).map(({ date, typeLabel, texts }) => ({
    cells: [formatter.formatDate(date), typeLabel, joinParts(...texts)],
  }));
  const limitText = ` (latest ${rows.length} of ${formatter.formatNumber(summaries.length)})`;
  return createTables(
    summaries.length > rows.length ? heading + limitText : heading,
    RECORD_COLUMNS,
    rows,
  );
}

export function createVetSummaryBlocks(records: PetRecords, context: ReportContext): ReportBlock[] {
  const history = (['appointments', 'healthEntries'] as const).flatMap((table) =>
    listRecordSummaries(records, table, context),
  );
  const doses = listNotableDoses(records, context);
  const events = listRecordSummaries(records, 'events', context);
  return [
    ...createNotes('Medical alerts', records.pet.medicalAlerts, true),
    ...createTreatmentTables(records, context),
    ...createWeightCharts(records, context),
    ...createRecentTables('Recent history', history, MAX_ROW_COUNTS.history, context),
    ...createRecentTables('Skipped doses and dose notes', doses, MAX_ROW_COUNTS.doses, context),
    ...createRecentTables('Recent events', events, MAX_ROW_COUNTS.events, context),
    ...createNotes('Vet contact', records.pet.vetContact),
  ];
}
