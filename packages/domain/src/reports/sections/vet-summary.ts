import type { PetRecords } from '../../tables/tables';
import { concatTasks, type IncrementalTask } from '../../utilities/incremental-task';
import type { ReportBlock, ReportContext } from '../report-model';
import { createProfileNotes } from './common-blocks';
import { createCurrentTreatmentTables } from './current-treatments';
import { createVaccinationTables } from './vaccination-record';
import { createHistoryTables } from './vet-history';
import { createVetObservationBlocks } from './vet-observations';
import { createWeightCharts } from './weights';

/** In the order of a vet's questions: which medicine, how much, since when, how reliably, with what effect. */
export function* createVetSummaryBlocks(
  records: PetRecords,
  context: ReportContext,
): IncrementalTask<ReportBlock[]> {
  const blocks = yield* concatTasks<ReportBlock>([
    createCurrentTreatmentTables(records, context),
    createVetObservationBlocks(records, context),
    createWeightCharts(records, context),
    createVaccinationTables(records, context),
    createHistoryTables(records, context),
  ]);
  return [
    ...createProfileNotes(records.pet, ['medicalAlerts'], context.formatter),
    ...blocks,
    ...createProfileNotes(records.pet, ['vetContact'], context.formatter),
  ];
}
