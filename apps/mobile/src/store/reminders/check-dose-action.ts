import { type LocalDateTime, MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import { createLocalTime } from '@pet-records/domain/calendar/local-time';
import { getDoseSignature } from '@pet-records/domain/reminders/reminder';
import type { ReminderData } from '@pet-records/domain/reminders/reminder-data';
import type { HealthLog } from '@pet-records/domain/tables/tables';
import { isOvertaken } from '@pet-records/domain/treatments/dose-warnings';
import { type Dose, findDose } from '@pet-records/domain/treatments/doses';

import type { AppThunk } from '../create-store';
import { refreshEnvironment } from '../environment/track-environment';
import { selectTimeZone } from '../household/household-settings';
import { pullOnce } from '../sync/sync-once';
import { selectTreatment } from '../treatments/treatment-selectors';

const PULL_TIMEOUT_MS = 2000;
/** After a longer interruption, a log written without a question would surprise the user. */
const MAX_RESPONSE_AGE_MS = 5 * MS_PER_MINUTE;

type DoseActionCheck =
  | { outcome: 'removed' }
  | { outcome: 'alreadyMarked' | 'changed' | 'interrupted' | 'overtaken'; dose: Dose }
  | { outcome: 'accepted'; dose: Dose; pressedAt: LocalDateTime };

/** Decides, on the latest records, whether a notification's button still means what it showed. */
export function checkDoseAction(
  { petId, recordId, occurrenceStart, doseSignature }: ReminderData,
  status: HealthLog['status'],
  pressedAtMs: number,
): AppThunk<Promise<DoseActionCheck>> {
  return async (dispatch, getState) => {
    await dispatch(pullOnce(PULL_TIMEOUT_MS));
    dispatch(refreshEnvironment());
    const state = getState();
    const pressTime = createLocalTime(pressedAtMs, selectTimeZone(state));
    const treatment = selectTreatment(state, { petId, healthEntryId: recordId });
    const dose = treatment && findDose(treatment, occurrenceStart, pressTime);
    // A log for an occurrence that was edited away would mark a neighboring dose.
    if (!dose) return { outcome: 'removed' };
    if (status === 'skipped' && dose.logs.length > 0) return { outcome: 'alreadyMarked', dose };
    const ageMs = Math.abs(state.environment.nowMs - pressedAtMs);
    if (ageMs > MAX_RESPONSE_AGE_MS) return { outcome: 'interrupted', dose };
    if (status === 'done') {
      if (doseSignature && doseSignature !== getDoseSignature(dose))
        return { outcome: 'changed', dose };
      if (isOvertaken(dose, pressTime)) return { outcome: 'overtaken', dose };
    }
    return { outcome: 'accepted', dose, pressedAt: pressTime.now };
  };
}
