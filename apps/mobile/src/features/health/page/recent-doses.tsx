import { listDoseHistory } from '@pet-records/domain/treatments/dose-history';
import { getDoseKey } from '@pet-records/domain/treatments/doses';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import type { ReactNode } from 'react';

import { DoseRow } from '../../../shared/doses/dose-row';
import { useAppSelector } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { CardRows } from '../../../ui/card';
import { HistoryLink } from './history-link';

const MAX_DOSE_COUNT = 4;

/** Takes the place of the calendar for a treatment whose doses are weeks apart. */
export function RecentDoses({ treatment }: { treatment: Treatment }): ReactNode {
  const doses = listDoseHistory(treatment, useAppSelector(selectLocalTime), MAX_DOSE_COUNT).filter(
    ({ state }) => state !== 'overdue' && state !== 'untracked',
  );
  if (doses.length === 0) return null;
  return (
    <CardRows>
      {doses.map((dose) => (
        <DoseRow key={getDoseKey(dose)} dose={dose} />
      ))}
      <HistoryLink treatment={treatment} />
    </CardRows>
  );
}
