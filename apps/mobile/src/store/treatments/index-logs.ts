import { indexLogChunks } from '@pet-records/domain/treatments/dose-logs';
import type { IncrementalTask } from '@pet-records/domain/utilities/incremental-task';

import type { RootState } from '../root-reducer';
import { listLiveChunks, selectPartition } from '../tables/row-selectors';

/**
 * Indexes the dose logs of the shards that are new since the last call. After a load or a bulk write,
 * the next screen or reminder plan would otherwise index them all in one block.
 */
export function* indexLogs(state: Pick<RootState, 'tables'>): IncrementalTask<void> {
  for (const petId of Object.keys(state.tables.healthLogs)) {
    yield* indexLogChunks(listLiveChunks(selectPartition(state, 'healthLogs', petId)));
  }
}
