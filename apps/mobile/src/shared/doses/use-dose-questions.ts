import { getDatePart, type LocalDateTime } from '@pet-records/domain/calendar/calendar-date';
import { toEpochMs } from '@pet-records/domain/calendar/time-zone';
import type { Formatter } from '@pet-records/domain/formatting/formatter';
import { formatDuration } from '@pet-records/domain/formatting/relative-time';
import { joinParts } from '@pet-records/domain/formatting/text';
import { getLogDateTime } from '@pet-records/domain/tables/definitions/health-logs';
import type { HealthLog } from '@pet-records/domain/tables/tables';
import { formatLogStatus } from '@pet-records/domain/treatments/dose-text';
import { type DoseWarning, listDoseWarnings } from '@pet-records/domain/treatments/dose-warnings';
import { planRestart } from '@pet-records/domain/treatments/plan-restart';

import { useAppStore, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { ignoreProgress, type TimeSlicer } from '../../store/tasks/time-slicer';
import type { DoseStatement } from '../../store/treatments/mark-doses';
import { useConfirm } from '../../ui/overlays/confirm';
import type { DoseTarget } from './dose-actions-context';
import { requireDose, resolveDose } from './resolve-dose';

interface DoseQuestions {
  /** Resolves to whether to record `marks`. It asks only if one of them has a warning. */
  confirmWarnings: (
    marks: readonly (DoseTarget & DoseStatement)[],
    reportProgressAndYield?: TimeSlicer,
  ) => Promise<boolean>;
  /** Resolves to whether the next dose is to count from `log`. It asks only if that moves it. */
  confirmRestart: (log: HealthLog) => Promise<boolean>;
}

interface WarningText {
  kind: DoseWarning['kind'];
  text: string;
}

function formatWarning(warning: DoseWarning, dose: string, formatter: Formatter): string {
  const { formatMessage } = formatter;
  if (warning.kind === 'tooEarly') {
    return formatMessage('doses.warning.tooEarly', {
      dose,
      duration: formatDuration(warning.earlyMinutes, formatter),
    });
  }
  const statement = formatLogStatus(warning.log, formatter);
  if (warning.kind === 'alreadyDone')
    return formatMessage('doses.warning.alreadyDone', { dose, statement });
  const duration = formatDuration(warning.elapsedMinutes, formatter);
  return formatMessage('doses.warning.tooSoon', { dose, statement, duration });
}

export function useDoseQuestions(): DoseQuestions {
  const store = useAppStore();
  const requestConfirmation = useConfirm();
  const formatter = useFormatter();
  const { formatMessage, formatShortDate } = formatter;

  function listWarnings(mark: DoseTarget & DoseStatement): WarningText[] {
    const { status, givenAt, log } = mark;
    const isTimeUnchanged = log?.status === 'done' && log.completedLocalDateTime === givenAt;
    if (status === 'skipped' || isTimeUnchanged) return [];
    const { treatment, dose, name, petName } = requireDose(store.getState(), mark);
    const { nowMs, timeZone } = selectLocalTime(store.getState());
    return listDoseWarnings(
      treatment,
      dose,
      givenAt ? toEpochMs(givenAt, timeZone) : nowMs,
      timeZone,
    )
      .filter(({ kind }) => (kind === 'alreadyDone' ? !log : givenAt !== null))
      .map((warning) => ({
        kind: warning.kind,
        text: formatWarning(warning, joinParts(name, petName), formatter),
      }));
  }

  return {
    async confirmWarnings(marks, reportProgressAndYield = ignoreProgress) {
      const warnings: WarningText[] = [];
      for (const mark of marks) {
        await reportProgressAndYield('treatments.doses.saving', 0);
        warnings.push(...listWarnings(mark));
      }
      if (!warnings[0]) return true;
      return requestConfirmation({
        title: formatMessage(`doses.warning.title.${warnings[0].kind}`),
        message: warnings.map(({ text }) => text).join('\n'),
        confirmLabel: formatMessage('doses.warning.confirm'),
      });
    },
    async confirmRestart(log) {
      const time = selectLocalTime(store.getState());
      const dose = resolveDose(store.getState(), { ...log, log })?.dose;
      const restart = dose && planRestart(dose, getDatePart(getLogDateTime(log)), time);
      if (!restart) return false;
      const formatDay = (dateTime: LocalDateTime): string =>
        formatShortDate(getDatePart(dateTime), time.today);
      return requestConfirmation({
        title: formatMessage('doses.restart.title'),
        message: formatMessage('doses.restart.message'),
        confirmLabel: formatMessage('doses.restart.move', {
          date: formatDay(restart.plan.firstDose),
        }),
        cancelLabel: formatMessage('doses.restart.keep', { date: formatDay(restart.plannedDose) }),
      });
    },
  };
}
