import { joinParts } from '../../formatting/text';
import { getLookupLabel } from '../../lookups/labels';
import type { PetRecords } from '../../tables/tables';
import { listDoses } from '../../treatments/doses';
import { getTreatmentName } from '../../treatments/prescription-text';
import { findOverdueDose } from '../../treatments/treatment-status';
import { concatTasks, type IncrementalTask, nestTask } from '../../utilities/incremental-task';
import type { ReportBlock, ReportContext, TableBlock, TableRow } from '../report-model';
import { mapRowsInRange } from './collect-rows';
import {
  type ColumnDefinition,
  createNotes,
  createProfileNotes,
  createTables,
  RECORD_COLUMNS,
} from './common-blocks';
import { createAppointmentCells } from './record-lists';
import { createDoseTables } from './sitter-doses';
import {
  createOverdueNotes,
  createPausedNotes,
  createUnscheduledTables,
  listUnscheduledSpans,
} from './sitter-instructions';
import { flatMapTreatments } from './treatment-spans';

const INDEX_COLUMNS: ColumnDefinition[] = [
  { labelKey: 'tables.pets.noun', widthPercent: 30, isEmphasized: true },
  { labelKey: 'reports.sitter.petTreatments', widthPercent: 70 },
];

function* createIndexRow(records: PetRecords, context: ReportContext): IncrementalTask<[TableRow]> {
  const { range, time, lookupIndex, formatter } = context;
  const { name, speciesId } = records.pet;
  const treatmentNames = yield* flatMapTreatments(records, (treatment) => {
    const items = [
      ...listDoses(treatment, range, time).filter(({ state }) => state === 'upcoming'),
      ...listUnscheduledSpans(treatment, context),
      findOverdueDose(treatment, time),
    ];
    const phases = new Set(items.flatMap((item) => item?.phase ?? []));
    return [...phases].map((phase) => getTreatmentName(treatment, phase, lookupIndex));
  });
  const treatmentList = formatter.formatList([...new Set(treatmentNames)]);
  return [
    { cells: [joinParts(name, getLookupLabel(lookupIndex, speciesId)), treatmentList || '–'] },
  ];
}

/** Begins a sheet for several pets, so that the sitter overlooks none on a later page. */
export function* createPetIndexTables(
  pets: readonly PetRecords[],
  context: ReportContext,
): IncrementalTask<TableBlock[]> {
  const { formatter } = context;
  const rows = yield* concatTasks(pets.map((records) => createIndexRow(records, context)));
  return createTables(
    formatter.formatMessage('reports.sitter.pets'),
    INDEX_COLUMNS,
    rows,
    formatter,
  );
}

export function* createSitterSheetBlocks(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { pet, appointments } = records;
  const { range, formatter } = context;
  const { formatMessage } = formatter;
  const treatmentTasks = [
    createOverdueNotes,
    createDoseTables,
    createUnscheduledTables,
    createPausedNotes,
  ].map((createBlocks) => createBlocks(records, context));
  const treatmentBlocks = yield* nestTask(
    concatTasks<ReportBlock>(pet.archivedOn === null ? treatmentTasks : []),
    0,
    2,
  );
  const appointmentTask = mapRowsInRange(
    appointments,
    range,
    ({ start }) => start,
    (appointment) => ({ cells: createAppointmentCells(appointment, context) }),
  );
  const appointmentRows = (yield* nestTask(appointmentTask, 1, 2)).reverse();
  const emptyText = treatmentBlocks.length === 0 ? formatMessage('reports.sitter.noDoses') : null;
  return [
    ...createProfileNotes(pet, ['medicalAlerts', 'careInstructions', 'vetContact'], formatter),
    ...treatmentBlocks,
    ...createNotes(formatMessage('reports.columns.doses'), emptyText),
    ...createTables(
      formatMessage('reports.sitter.appointments', { name: pet.name }),
      RECORD_COLUMNS,
      appointmentRows,
      formatter,
    ),
  ];
}
