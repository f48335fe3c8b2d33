import type { HealthLog } from '@pet-records/domain/tables/tables';
import type { Dose } from '@pet-records/domain/treatments/doses';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import type { LimitFunction } from 'p-limit';
import { createContext, use } from 'react';

import type { DoseReference } from '../../store/treatments/mark-doses';
import { getTreatmentReference } from '../../store/treatments/treatment-selectors';

/** What a dose form is about: a new statement, or with `log`, the correction of one. */
export type DoseTarget = DoseReference & { log?: HealthLog };

interface DoseActions {
  openSheet: (target: DoseTarget) => void;
  /** Two rings can mark one dose, so each tap is checked only after the earlier ones are stored. */
  markQueue: LimitFunction;
}

export const DoseActionsContext = createContext<DoseActions | null>(null);

export function useDoseActions(): DoseActions {
  const actions = use(DoseActionsContext);
  if (!actions) throw new Error('useDoseActions requires a DoseActionsProvider ancestor');
  return actions;
}

export function getDoseReference({ treatment, start, isScheduled }: Dose): DoseReference {
  return { ...getTreatmentReference(treatment), occurrenceStart: isScheduled ? start : null };
}

/** Returns a function that opens the sheet for an as-needed or extra dose, set to the current time. */
export function useGiveDose(): (treatment: Treatment) => void {
  const { openSheet } = useDoseActions();
  return (treatment) => openSheet({ ...getTreatmentReference(treatment), occurrenceStart: null });
}
