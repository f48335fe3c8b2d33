import type { Phase } from '@pet-records/domain/treatments/phases';
import { canShiftCourse, findSuspension } from '@pet-records/domain/treatments/plan-suspension';
import type { Treatment } from '@pet-records/domain/treatments/treatment';

import { useAction } from '../../../shared/actions/use-action';
import { useTreatmentName } from '../../../shared/treatments/use-treatment-name';
import type { AppThunk } from '../../../store/create-store';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import {
  type DeletedRecords,
  deleteRecords,
  restoreRecords,
} from '../../../store/tables/delete-records';
import { resumeTreatment, suspendTreatment } from '../../../store/treatments/edit-phases';
import { getTreatmentReference } from '../../../store/treatments/treatment-selectors';
import { useChoice } from '../../../ui/overlays/confirm';
import { useShowToast } from '../../../ui/overlays/toast';

interface PlanCommands {
  suspendPlan: (kind: 'pause' | 'stop') => void;
  resumePlan: () => void;
  removePhase: (phase: Pick<Phase, 'id'>) => void;
}

export function usePlanCommands(treatment: Treatment): PlanCommands {
  const { formatMessage } = useFormatter();
  const { runAction } = useAction();
  const showToast = useShowToast();
  const requestChoice = useChoice();
  const time = useAppSelector(selectLocalTime);
  const name = useTreatmentName(treatment);
  const reference = getTreatmentReference(treatment);

  const deletePhase = (id: string): AppThunk<Promise<DeletedRecords>> =>
    deleteRecords([{ table: 'schedulePhases', id, petId: reference.petId }]);

  function offerUndo(message: string, undoCommand: AppThunk<Promise<unknown>>): void {
    const onPress = (): void => runAction(({ dispatch }) => dispatch(undoCommand));
    showToast({ message, action: { label: formatMessage('common.undo'), onPress } });
  }

  /** `undefined` if the user cancels. */
  async function askWhetherToShift(): Promise<boolean | undefined> {
    const suspension = findSuspension(treatment, time);
    if (!suspension || !canShiftCourse(suspension)) return false;
    return requestChoice({
      title: formatMessage('treatments.plan.shift.title'),
      message: formatMessage('treatments.plan.shift.message', { count: suspension.dayCount }),
      choices: [
        { value: true, label: formatMessage('treatments.plan.shift.confirm') },
        { value: false, label: formatMessage('treatments.plan.shift.decline'), variant: 'tonal' },
      ],
    });
  }

  return {
    suspendPlan: (kind) =>
      runAction(async ({ dispatch }) => {
        const phaseId = await dispatch(suspendTreatment(reference, kind));
        offerUndo(
          formatMessage(`treatments.plan.suspended.${kind}`, { name }),
          deletePhase(phaseId),
        );
      }),
    resumePlan: () =>
      runAction(async ({ dispatch }) => {
        const shiftsCourse = await askWhetherToShift();
        if (shiftsCourse !== undefined) await dispatch(resumeTreatment(reference, shiftsCourse));
      }),
    removePhase: ({ id }) =>
      runAction(async ({ dispatch }) => {
        const deletedRecords = await dispatch(deletePhase(id));
        offerUndo(formatMessage('treatments.plan.removed'), restoreRecords(deletedRecords));
      }),
  };
}
