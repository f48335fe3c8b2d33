import { getDatePart, type LocalDateTime } from '@pet-records/domain/calendar/calendar-date';
import type { DoseMark } from '@pet-records/domain/care/dose-marks';
import type { ScheduleRestart } from '@pet-records/domain/care/late-doses';
import { truncateText } from '@pet-records/domain/formatting/text';

import type { DoseReference } from '../../store/care/care-selectors';
import { markDose, type MarkDoseResult } from '../../store/care/dose-thunks';
import { selectToday } from '../../store/household/household-time';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { useConfirm } from '../../ui/overlays/confirm';
import { useShowToast } from '../../ui/overlays/toast';
import { useRunCommand } from '../actions/use-run-command';

const MAX_TOAST_NAME_LENGTH = 30;

/**
 * Returns a function that marks a dose, or unmarks it if `mark` is `null`, and offers Undo. After a
 * late dose it asks whether the next one counts from it.
 */
export function useMarkDose(): (dose: DoseReference, mark: DoseMark | null) => void {
  const runCommand = useRunCommand();
  const reportResult = useReportMarkResult();
  const requestConfirmation = useConfirm();
  const { formatShortDate } = useFormatter();
  const today = useAppSelector(selectToday);

  function confirmRestart({
    nextOccurrence,
    plannedOccurrence,
  }: ScheduleRestart): Promise<boolean> {
    const formatDay = (dateTime: LocalDateTime): string =>
      formatShortDate(getDatePart(dateTime), today);
    return requestConfirmation({
      title: 'Move the next dose?',
      message:
        'This dose was late. Counting from the day you gave it keeps the usual gap between doses.',
      confirmLabel: `Move to ${formatDay(nextOccurrence)}`,
      cancelLabel: `Keep ${formatDay(plannedOccurrence)}`,
    });
  }

  return (dose, mark) =>
    runCommand(markDose(dose, mark), (result) => {
      const showResult = (): void => reportResult(dose, mark, result);
      if (!result?.restart || result.previousMark?.status === 'done') return showResult();
      void confirmRestart(result.restart).then((restartsSchedule) => {
        if (restartsSchedule)
          runCommand(markDose(dose, { status: 'done', restartsSchedule }), showResult);
        else showResult();
      });
    });
}

/** Returns a function that shows the outcome of `markDose` in a toast, with Undo. */
export function useReportMarkResult(): (
  dose: DoseReference,
  mark: DoseMark | null,
  result: MarkDoseResult | null,
) => void {
  const runCommand = useRunCommand();
  const showToast = useShowToast();
  return (dose, mark, result) => {
    if (!result) return showToast({ message: 'This health entry has been deleted.' });
    const entryTitle = truncateText(result.entryTitle, MAX_TOAST_NAME_LENGTH);
    const petName = truncateText(result.petName, MAX_TOAST_NAME_LENGTH);
    showToast({
      message: `${entryTitle} ${mark?.status ?? 'unmarked'} for ${petName}`,
      action: { label: 'Undo', onPress: () => runCommand(markDose(dose, result.previousMark)) },
    });
  };
}
