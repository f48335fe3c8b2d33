import { getTreatmentName } from '@pet-records/domain/treatments/prescription-text';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import { findPrescribedPhase } from '@pet-records/domain/treatments/treatment-status';

import { useAppSelector } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { selectLookupIndex } from '../../store/lookups/lookup-selectors';

/** The name under which `treatment` is prescribed now. */
export function useTreatmentName(treatment: Treatment): string {
  const phase = findPrescribedPhase(treatment, useAppSelector(selectLocalTime));
  return getTreatmentName(treatment, phase, useAppSelector(selectLookupIndex));
}
