import type { PetRecords } from '../../tables/tables';
import { formatRepeat } from '../../treatments/prescription-text';
import { isRepeating } from '../../treatments/prescriptions';
import { findPrescribedPhase } from '../../treatments/treatment-status';
import { type IncrementalTask, mapIncrementally } from '../../utilities/incremental-task';
import { formatVaccinationStatus } from '../../vaccinations/vaccination-text';
import { listVaccinations, type Vaccination } from '../../vaccinations/vaccinations';
import type { ReportBlock, ReportContext, TableBlock, TableRow } from '../report-model';
import {
  type ColumnDefinition,
  createNotes,
  createProfileNotes,
  createTables,
  joinLines,
} from './common-blocks';

const MAX_EARLIER_DATE_COUNT = 3;
const MAX_DOCUMENT_COUNT = 2;

const COLUMNS: ColumnDefinition[] = [
  { labelKey: 'reports.columns.vaccine', widthPercent: 20, isEmphasized: true, isStacked: true },
  { labelKey: 'common.details', widthPercent: 26, isStacked: true },
  { labelKey: 'reports.columns.status', widthPercent: 18, isEmphasized: true },
  { labelKey: 'reports.columns.lastGiven', widthPercent: 18 },
  { labelKey: 'reports.columns.nextDue', widthPercent: 18 },
];

function createRow(vaccination: Vaccination, { time, formatter }: ReportContext): TableRow {
  const { formatDate, formatList, formatMessage } = formatter;
  const { name, treatment, givenDates, dueDate, certificates } = vaccination;
  const { prescription } = findPrescribedPhase(treatment, time);
  const [lastDate = '–', ...earlierDates] = givenDates.map(formatDate);
  const titles = formatList(
    certificates.map(({ title }) => title),
    MAX_DOCUMENT_COUNT,
  );
  const dates = formatList(earlierDates, MAX_EARLIER_DATE_COUNT);
  return {
    cells: [
      name,
      joinLines(
        isRepeating(prescription) && formatRepeat(prescription, formatter),
        dates && formatMessage('reports.vaccinations.earlierDates', { dates }),
        titles && formatMessage('reports.vaccinations.documents', { titles }),
      ),
      formatVaccinationStatus(vaccination, formatter),
      lastDate,
      dueDate ? formatDate(dueDate) : '–',
    ],
  };
}

/** Every vaccine with its status today, whatever the report's range. */
export function* createVaccinationTables(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<TableBlock[]> {
  const { time, lookupIndex, formatter } = context;
  const rows = yield* mapIncrementally(
    listVaccinations(records, time, lookupIndex),
    (vaccination) => createRow(vaccination, context),
  );
  return createTables(formatter.formatMessage('vaccinations.title'), COLUMNS, rows, formatter);
}

export function* createVaccinationRecordBlocks(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const { formatter } = context;
  const { formatMessage } = formatter;
  const tables = yield* createVaccinationTables(records, context);
  if (tables.length === 0) {
    return createNotes(
      formatMessage('vaccinations.title'),
      formatMessage('reports.vaccinations.empty'),
    );
  }
  return [
    ...tables,
    ...createProfileNotes(records.pet, ['medicalAlerts', 'vetContact'], formatter),
    ...createNotes(
      formatMessage('reports.vaccinations.sourceHeading'),
      formatMessage('reports.vaccinations.source'),
    ),
  ];
}
