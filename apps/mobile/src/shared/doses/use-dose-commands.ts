import { getDatePart, getTimePart } from '@pet-records/domain/calendar/calendar-date';
import { joinParts } from '@pet-records/domain/formatting/text';
import { getLogDateTime } from '@pet-records/domain/tables/definitions/health-logs';
import type { HealthLog } from '@pet-records/domain/tables/tables';
import { formatDoseAmount } from '@pet-records/domain/treatments/dose-amounts';
import { formatLogStatus } from '@pet-records/domain/treatments/dose-text';

import type { AppThunk } from '../../store/create-store';
import { useAppStore, useFormatter } from '../../store/hooks';
import { deleteRecords, restoreRecords } from '../../store/tables/delete-records';
import { selectRow } from '../../store/tables/row-selectors';
import type { TimeSlicer } from '../../store/tasks/time-slicer';
import {
  correctDoseLog,
  type DoseReference,
  type DoseStatement,
  getLogStatement,
  listRevocableRestarts,
  markDoses,
  removeDoseLogs,
  restartSchedule,
} from '../../store/treatments/mark-doses';
import { useShowToast } from '../../ui/overlays/toast';
import { useAction } from '../actions/use-action';
import { resolveDose } from './resolve-dose';
import { useDoseQuestions } from './use-dose-questions';

/** Each asks what must be asked, writes, and offers Undo. `false` means that the user canceled. */
interface DoseCommands {
  recordDoses: (
    marks: readonly (DoseReference & DoseStatement)[],
    reportProgressAndYield?: TimeSlicer,
  ) => Promise<boolean>;
  correctLog: (log: HealthLog, statement: Required<DoseStatement>) => Promise<boolean>;
  removeLog: (log: HealthLog) => Promise<void>;
}

export function useDoseCommands(): DoseCommands {
  const store = useAppStore();
  const showToast = useShowToast();
  const { runAction } = useAction();
  const { confirmWarnings, confirmRestart } = useDoseQuestions();
  const formatter = useFormatter();
  const { formatMessage, formatTime } = formatter;

  function offerUndo(message: string, undoCommand: AppThunk<Promise<unknown>>): void {
    const onPress = (): void => runAction(({ dispatch }) => dispatch(undoCommand));
    showToast({ message, action: { label: formatMessage('common.undo'), onPress } });
  }

  function describeLogs(log: HealthLog, count: number): string {
    const resolvedDose = count === 1 && resolveDose(store.getState(), { ...log, log });
    if (resolvedDose) {
      const amount =
        log.amount !== null &&
        formatDoseAmount({ value: log.amount, unit: log.doseUnit }, formatter);
      return formatMessage('doses.toast.marked', {
        dose: joinParts(resolvedDose.name, amount),
        pet: resolvedDose.petName,
        statement: formatLogStatus({ ...log, caregiverName: null }, formatter),
      });
    }
    return log.completedLocalDateTime === null
      ? formatMessage(`doses.toast.${log.status}`, { count })
      : formatMessage('doses.toast.doneAt', {
          count,
          time: formatTime(getTimePart(log.completedLocalDateTime)),
        });
  }

  /**
   * Resolves to the command that reverts the correction. A schedule that counted from the dose's
   * old date is asked about again.
   */
  async function applyCorrection(
    openedLog: HealthLog,
    statement: Required<DoseStatement>,
  ): Promise<() => Promise<unknown>> {
    const readLog = (): HealthLog =>
      selectRow(store.getState(), 'healthLogs', openedLog) ?? openedLog;
    const previousLog = readLog();
    await store.dispatch(correctDoseLog(openedLog, statement));
    const log = readLog();
    if (getDatePart(getLogDateTime(log)) !== getDatePart(getLogDateTime(previousLog))) {
      await store.dispatch(deleteRecords(listRevocableRestarts(store.getState(), log)));
      if (await confirmRestart(log)) await store.dispatch(restartSchedule(log));
    }
    return () => applyCorrection(log, getLogStatement(previousLog));
  }

  return {
    async recordDoses(marks, reportProgressAndYield) {
      if (!(await confirmWarnings(marks, reportProgressAndYield))) return false;
      const logs = await store.dispatch(markDoses(marks, reportProgressAndYield));
      const [firstLog] = logs;
      if (!firstLog) return true;
      // One answer serves the doses that several pets were due together.
      if (await confirmRestart(firstLog)) {
        const groupLogs = logs.filter((log) => log.occurrenceStart === firstLog.occurrenceStart);
        for (const log of groupLogs) await store.dispatch(restartSchedule(log));
      }
      offerUndo(describeLogs(firstLog, logs.length), removeDoseLogs(logs));
      return true;
    },
    async correctLog(log, statement) {
      if (!(await confirmWarnings([{ ...log, ...statement, log }]))) return false;
      offerUndo(formatMessage('doses.toast.corrected'), await applyCorrection(log, statement));
      return true;
    },
    async removeLog(log) {
      const deletedRecords = await store.dispatch(removeDoseLogs([log]));
      offerUndo(formatMessage('doses.toast.unmarked'), restoreRecords(deletedRecords));
    },
  };
}
