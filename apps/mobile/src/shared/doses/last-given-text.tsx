import { toEpochMs } from '@pet-records/domain/calendar/time-zone';
import { formatLastGiven } from '@pet-records/domain/treatments/dose-text';
import { findRecentDose, isOvertaken } from '@pet-records/domain/treatments/dose-warnings';
import type { Dose } from '@pet-records/domain/treatments/doses';
import { findLastGivenLog, type Treatment } from '@pet-records/domain/treatments/treatment';
import type { ReactNode } from 'react';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectLocalTime } from '../../store/household/household-time';
import { Text } from '../../ui/text';

/** A further line of a `Text`, for a dose that may be about to be given. It warns if that is too soon. */
export function LastGivenText({
  treatment,
  dose,
}: {
  treatment: Treatment;
  dose: Dose | null;
}): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const log = findLastGivenLog(treatment);
  if (!log || (dose && isOvertaken(dose, time))) return null;

  const dueMs = Math.max(time.nowMs, dose ? toEpochMs(dose.start, time.timeZone) : 0);
  const isTooSoon = findRecentDose(treatment, dose, dueMs, time.timeZone) !== null;
  const lastGiven = formatLastGiven(log, time, formatter);
  if (!isTooSoon) return `\n${lastGiven}`;
  return (
    <Text variant="label" color="warning">
      {`\n${formatter.formatMessage('doses.soonAfterLast', { lastGiven })}`}
    </Text>
  );
}
