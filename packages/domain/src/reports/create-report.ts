import type { PetRecords } from '../tables/tables';
import { indexLogChunks, listLogChunks } from '../treatments/dose-logs';
import { concatTasks, type IncrementalTask, nestTask } from '../utilities/incremental-task';
import { paginateBlocks } from './layout/paginate';
import { formatReportNames } from './page-text';
import type { Report, ReportBlock, ReportContext } from './report-model';
import type { ReportSection } from './report-sections';
import { createNotes } from './sections/common-blocks';
import { createCostBlocks } from './sections/costs';
import { formatPeriod } from './sections/date-text';
import { createHealthBlocks } from './sections/health';
import { createIdentityBlock } from './sections/identity';
import { createObservationBlocks } from './sections/observations';
import {
  createAppointmentBlocks,
  createEventBlocks,
  createTrainingBlocks,
} from './sections/record-lists';
import { createPetIndexTables, createSitterSheetBlocks } from './sections/sitter-sheet';
import { createVaccinationRecordBlocks } from './sections/vaccination-record';
import { createVetSummaryBlocks } from './sections/vet-summary';
import { createWeightBlocks } from './sections/weights';

const BLOCK_FACTORIES: Record<
  ReportSection,
  (records: PetRecords, context: ReportContext) => IncrementalTask<ReportBlock[]>
> = {
  vetSummary: createVetSummaryBlocks,
  sitterSheet: createSitterSheetBlocks,
  vaccinationRecord: createVaccinationRecordBlocks,
  observations: createObservationBlocks,
  events: createEventBlocks,
  appointments: createAppointmentBlocks,
  health: createHealthBlocks,
  training: createTrainingBlocks,
  weights: createWeightBlocks,
  costs: createCostBlocks,
};

function* createPetBlocks(
  section: ReportSection,
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<[ReportBlock[]]> {
  const { formatter, range, time } = context;
  const { formatMessage, formatDate } = formatter;
  yield* nestTask(indexLogChunks(listLogChunks(records)), 0, 2);
  const blocks = yield* nestTask(BLOCK_FACTORIES[section](records, context), 1, 2);
  const reportHeader = {
    title: formatMessage(`reports.sections.${section}.title`),
    period:
      section === 'vaccinationRecord'
        ? formatMessage('reports.dates.asOf', { date: formatDate(time.today) })
        : formatPeriod(range, formatter),
  };
  const emptyText = blocks.length === 0 ? formatMessage('reports.page.empty') : null;
  return [
    [
      createIdentityBlock(records, reportHeader, context),
      ...blocks,
      ...createNotes(formatMessage('reports.page.emptyHeading'), emptyText),
    ],
  ];
}

export function* createReport(
  section: ReportSection,
  pets: readonly PetRecords[],
  context: ReportContext,
): IncrementalTask<Report> {
  const { formatter, paper } = context;
  const petTasks = pets.map((records) => createPetBlocks(section, records, context));
  const blocksByPet = yield* nestTask(concatTasks(petTasks), 0, 3);
  if (section === 'sitterSheet' && pets.length > 1) {
    blocksByPet[0]?.unshift(...(yield* nestTask(createPetIndexTables(pets, context), 1, 3)));
  }
  const pages = yield* nestTask(paginateBlocks(blocksByPet, context), 2, 3);
  const title = formatter.formatMessage(`reports.sections.${section}.title`);
  return { ...formatReportNames(title, pets, context), paper, formatter, pages };
}
