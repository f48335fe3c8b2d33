import { listDoseHistory } from '@pet-records/domain/treatments/dose-history';
import { getDoseKey } from '@pet-records/domain/treatments/doses';
import { hasPlan, type Treatment } from '@pet-records/domain/treatments/treatment';
import {
  findNextDose,
  findOverdueDose,
  isLastDoseUnknown,
} from '@pet-records/domain/treatments/treatment-status';
import type { ReactNode } from 'react';

import { DoseActionsProvider } from '../../../shared/doses/dose-actions';
import { DoseRow } from '../../../shared/doses/dose-row';
import { RingThrottleProvider } from '../../../shared/doses/ring-throttle';
import { openTreatment } from '../../../shared/treatments/open-treatment';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { CardRows } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';

/** A one-off entry has several only if it was marked and then moved. */
const MAX_ONE_OFF_DOSE_COUNT = 24;

/** What is due for the entry as it is stored, and the link to its page. */
export function SavedDoses({ treatment }: { treatment: Treatment }): ReactNode {
  const { formatMessage } = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const hasPage = hasPlan(treatment);
  const nextDose = isLastDoseUnknown(treatment, time) ? null : findNextDose(treatment, time);
  const doses = (
    hasPage
      ? [findOverdueDose(treatment, time) ?? nextDose]
      : [nextDose, ...listDoseHistory(treatment, time, MAX_ONE_OFF_DOSE_COUNT)]
  ).filter((dose) => dose !== null);
  if (!hasPage && doses.length === 0) return null;
  return (
    <DoseActionsProvider>
      <RingThrottleProvider rowKeys={doses.map(getDoseKey)}>
        <CardRows>
          {doses.map((dose) => (
            <DoseRow key={getDoseKey(dose)} dose={dose} />
          ))}
          {hasPage && (
            <ListRow
              title={formatMessage('treatments.page.open')}
              hasChevron
              onPress={() => openTreatment(treatment)}
            />
          )}
        </CardRows>
      </RingThrottleProvider>
    </DoseActionsProvider>
  );
}
