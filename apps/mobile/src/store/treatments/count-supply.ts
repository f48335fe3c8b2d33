import { toInstant } from '@pet-records/domain/calendar/time-zone';
import type { HealthEntry } from '@pet-records/domain/tables/tables';

import type { AppThunk } from '../create-store';
import { enqueueWrite, type Writer } from '../persistence/write-queue';
import { buildUpdate } from '../tables/row-thunks';

export function buildSupplyFields(
  { nowMs }: Writer,
  supplyAmount: number | null,
): Pick<HealthEntry, 'supplyAmount' | 'supplyCountedAt'> {
  return { supplyAmount, supplyCountedAt: supplyAmount === null ? null : toInstant(nowMs) };
}

/** Records that `supplyAmount` is in stock now. `null` stops tracking the supply. */
export function countSupply(
  entry: HealthEntry,
  supplyAmount: number | null,
): AppThunk<Promise<void>> {
  return enqueueWrite((writer) =>
    writer.writeRows(
      buildUpdate(writer, 'healthEntries', entry, buildSupplyFields(writer, supplyAmount)),
    ),
  );
}
