import { getDatePart, getTimePart } from '@pet-records/domain/calendar/calendar-date';
import { formatDayAndTime } from '@pet-records/domain/formatting/relative-time';
import { getFirstLine, isolateDirection, joinParts } from '@pet-records/domain/formatting/text';
import type { HealthLog } from '@pet-records/domain/tables/tables';
import { formatDoseState, formatOverdueSince } from '@pet-records/domain/treatments/dose-text';
import { isDueSoon } from '@pet-records/domain/treatments/dose-warnings';
import type { Dose } from '@pet-records/domain/treatments/doses';
import { isWeeklyOrRarer } from '@pet-records/domain/treatments/prescriptions';
import {
  findOverdueSince,
  isLastDoseUnknown,
} from '@pet-records/domain/treatments/treatment-status';
import type { ReactNode } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { Text } from '../../ui/text';
import { LastGivenText } from './last-given-text';
import { useZoneSuffix } from './use-zone-suffix';

export interface DoseSubtitleProps {
  dose: Dose;
  showsPet?: boolean;
  /** Replaces the due time, where a title or heading says part of it. `null` omits it. */
  dueText?: string | null;
}

/** When the dose is due, its state, and for one that is due soon, when the last was given. */
export function DoseSubtitle({ dose, showsPet, dueText }: DoseSubtitleProps): ReactNode {
  const formatter = useFormatter();
  const { formatMessage, formatTime, formatCost } = formatter;
  const time = useAppSelector(selectLocalTime);
  const appendZone = useZoneSuffix();
  const { treatment, start, state, logs, phase, isScheduled } = dose;
  const [log, otherLog] = logs;
  const date = getDatePart(start);

  const defaultDueText =
    date === time.today
      ? formatTime(getTimePart(start))
      : formatDayAndTime(start, time.today, formatter);
  const isDueTimeShown = dueText !== null && (isScheduled || date !== time.today);
  const due = isDueTimeShown && appendZone(dueText ?? defaultDueText);

  function describeOverdue(): string {
    const since = findOverdueSince(dose, time);
    const text = formatOverdueSince(since, time.today, formatter);
    if (since === start && date === time.today) return appendZone(text);
    return due && !isWeeklyOrRarer(phase.prescription) ? `${due}\n${text}` : text;
  }

  function describeMark({ cost, notes }: HealthLog): string {
    return joinParts(
      formatDoseState(dose, formatter),
      cost !== null && formatCost(cost),
      getFirstLine(notes),
    );
  }

  const isExtra = log?.occurrenceStart === null && phase.prescription.repeat !== 'asNeeded';
  const isStateShown = !log && (state !== 'upcoming' || !due);
  const timing = joinParts(
    isExtra && formatMessage('doses.extra'),
    due,
    isStateShown && formatDoseState(dose, formatter),
  );
  return (
    <>
      {showsPet && `${isolateDirection(treatment.pet.name)} · `}
      {state === 'overdue' ? (
        <Text variant="caption" color="error">
          {describeOverdue()}
        </Text>
      ) : (
        [timing, log && describeMark(log)].filter(Boolean).join('\n')
      )}
      {otherLog?.status === 'done' && (
        <Text variant="label" color="warning">{`\n${formatMessage('doses.markedTwice')}`}</Text>
      )}
      {!log && isDueSoon(dose, time) && <LastGivenText treatment={treatment} dose={dose} />}
      {state === 'upcoming' && isLastDoseUnknown(treatment, time) && (
        <Text
          variant="label"
          color="warning"
        >{`\n${formatMessage('schedule.lastDoseUnknown')}`}</Text>
      )}
    </>
  );
}
