import { truncateText } from '@pet-records/domain/formatting/text';
import { createMessage, UserFacingError } from '@pet-records/domain/messages/message';
import { type Dose, findDose, findLoggedDose } from '@pet-records/domain/treatments/doses';
import { findPhaseAt, type Phase } from '@pet-records/domain/treatments/phases';
import { getTreatmentName } from '@pet-records/domain/treatments/prescription-text';
import type { Treatment } from '@pet-records/domain/treatments/treatment';

import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';
import type { RootState } from '../../store/root-reducer';
import { selectTreatment } from '../../store/treatments/treatment-selectors';
import type { DoseTarget } from './dose-actions-context';

const MAX_NAME_LENGTH = 40;

export interface ResolvedDose {
  treatment: Treatment;
  /** `null` for an as-needed or extra dose that is not logged yet. */
  dose: Dose | null;
  phase: Phase;
  /** Shortened for a toast or a question, as is `petName`. */
  name: string;
  petName: string;
}

/** `null` if the treatment, the occurrence or the log no longer exists. */
export function resolveDose(state: RootState, target: DoseTarget): ResolvedDose | null {
  const treatment = selectTreatment(state, target);
  if (!treatment) return null;
  const { log, occurrenceStart } = target;
  const time = selectLocalTime(state);
  let dose: Dose | null = null;
  if (log) dose = findLoggedDose(treatment, log, time);
  else if (occurrenceStart !== null) dose = findDose(treatment, occurrenceStart, time);
  if (!dose && (log || occurrenceStart !== null)) return null;

  const phase = dose?.phase ?? findPhaseAt(treatment.phases, time.now);
  const name = truncateText(
    getTreatmentName(treatment, phase, selectLookupIndex(state)),
    MAX_NAME_LENGTH,
  );
  return {
    treatment,
    dose,
    phase,
    name,
    petName: truncateText(treatment.pet.name, MAX_NAME_LENGTH),
  };
}

/** Throws a `UserFacingError` where `resolveDose` returns `null`. */
export function requireDose(state: RootState, target: DoseTarget): ResolvedDose {
  const resolvedDose = resolveDose(state, target);
  if (!resolvedDose) throw new UserFacingError(createMessage('doses.changed'));
  return resolvedDose;
}
