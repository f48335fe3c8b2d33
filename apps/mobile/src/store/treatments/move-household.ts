import { toInstant } from '@pet-records/domain/calendar/time-zone';
import { getLogEpochMs } from '@pet-records/domain/treatments/dose-logs';
import { findLastGivenLog } from '@pet-records/domain/treatments/treatment';
import { listActiveTreatments } from '@pet-records/domain/upcoming/active-treatments';

import type { AppThunk } from '../create-store';
import { updateHouseholdSettings } from '../household/household-settings';
import { getWriteTime } from '../household/household-time';
import { enqueueWrite } from '../persistence/write-queue';
import { selectAllPetRecords } from '../pets/pet-selectors';
import { buildUpdate } from '../tables/row-thunks';

/** A log with only a local time is read in the household's zone, and would move with it. */
function writeLastDoseInstants(): AppThunk<Promise<void>> {
  return enqueueWrite((writer) => {
    const time = getWriteTime(writer);
    const rows = selectAllPetRecords(writer.getState())
      .flatMap((records) => listActiveTreatments(records, time))
      .flatMap((treatment) => {
        const log = findLastGivenLog(treatment);
        if (!log?.completedLocalDateTime || log.completedAt) return [];
        const completedAt = toInstant(getLogEpochMs(log, time.timeZone));
        return buildUpdate(writer, 'healthLogs', log, { completedAt });
      });
    return writer.writeRows(rows);
  });
}

/** Schedules keep their clock times in `timeZone`. The time since each last dose is unchanged. */
export function moveHousehold(timeZone: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(writeLastDoseInstants());
    await dispatch(updateHouseholdSettings({ timeZone }));
  };
}
