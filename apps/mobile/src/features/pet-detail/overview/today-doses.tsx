import {
  compareChronologically,
  countMinutesBetween,
} from '@pet-records/domain/calendar/calendar-date';
import type { PetRecords } from '@pet-records/domain/tables/tables';
import { type Dose, getDoseKey, listDoses } from '@pet-records/domain/treatments/doses';
import { listActiveTreatments } from '@pet-records/domain/upcoming/active-treatments';
import { listCarriedOverDoses } from '@pet-records/domain/upcoming/upcoming';
import { type ReactNode, useMemo } from 'react';

import { DoseRow } from '../../../shared/doses/dose-row';
import { openTreatment } from '../../../shared/treatments/open-treatment';
import { useAppSelector } from '../../../store/hooks';
import { selectForeignTimeZone, selectLocalTime } from '../../../store/household/household-time';
import { CardRows } from '../../../ui/card';

const ON_TIME_TOLERANCE_MINUTES = 30;

function isGivenOnTime({ start, logs }: Dose): boolean {
  const givenAt = logs[0]?.completedLocalDateTime ?? null;
  return (
    givenAt !== null && Math.abs(countMinutesBetween(start, givenAt)) <= ON_TIME_TOLERANCE_MINUTES
  );
}

/** Today's and overdue doses, in the order in which they were due, so that marking moves no row. */
export function useTodayDoses(records: PetRecords): Dose[] {
  const time = useAppSelector(selectLocalTime);
  return useMemo(
    () =>
      listActiveTreatments(records, time)
        .flatMap((treatment) => [
          ...listCarriedOverDoses(treatment, time),
          ...listDoses(treatment, { startDate: time.today, endDate: time.today }, time),
        ])
        .sort((first, second) => compareChronologically(first.start, second.start)),
    [records, time],
  );
}

/** "Done at 8:04 AM" makes the due time redundant, unless that has to name its zone. */
export function TodayDoses({ doses }: { doses: readonly Dose[] }): ReactNode {
  const foreignTimeZone = useAppSelector(selectForeignTimeZone);
  if (doses.length === 0) return null;
  return (
    <CardRows>
      {doses.map((dose) => (
        <DoseRow
          key={getDoseKey(dose)}
          dose={dose}
          dueText={isGivenOnTime(dose) && !foreignTimeZone ? null : undefined}
          onPress={() => openTreatment(dose.treatment)}
        />
      ))}
    </CardRows>
  );
}
