import { countMinutesBetween, MINUTES_PER_DAY } from '@pet-records/domain/calendar/calendar-date';
import { getDoseKey } from '@pet-records/domain/treatments/doses';
import { formatPrescription } from '@pet-records/domain/treatments/prescription-text';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import {
  findNextDose,
  findOverdueDose,
  findPrescribedPhase,
  getTreatmentStatus,
  isLastDoseUnknown,
} from '@pet-records/domain/treatments/treatment-status';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useGiveDose } from '../../../shared/doses/dose-actions-context';
import { ControlledRow, DOSE_AVATAR_SIZE, DoseRow } from '../../../shared/doses/dose-row';
import { LastGivenText } from '../../../shared/doses/last-given-text';
import { RingThrottleProvider } from '../../../shared/doses/ring-throttle';
import { PetAvatar } from '../../../shared/pets/pet-avatar';
import { LastDoseSheet } from '../../../shared/treatments/last-dose-sheet';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import type { LabeledAction } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { CardRows } from '../../../ui/card';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { formatStatus } from '../format-status';

interface StatusRowProps {
  treatment: Treatment;
  title: string;
  action?: LabeledAction;
}

function StatusRow({ treatment, title, action }: StatusRowProps): ReactNode {
  return (
    <ControlledRow
      leading={<PetAvatar pet={treatment.pet} size={DOSE_AVATAR_SIZE} />}
      title={title}
      subtitle={
        <>
          {treatment.pet.name}
          <LastGivenText treatment={treatment} dose={null} />
        </>
      }
    >
      {action && <Button {...action} variant="tonal" style={styles.action} />}
    </ControlledRow>
  );
}

/** What to do next: the overdue or next dose, or why there is none. */
export function NextDoseCard({ treatment }: { treatment: Treatment }): ReactNode {
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const time = useAppSelector(selectLocalTime);
  const giveDose = useGiveDose();
  const [isAddingDate, setIsAddingDate] = useState(false);
  const status = getTreatmentStatus(treatment, time);
  const { prescription } = findPrescribedPhase(treatment, time);
  const isAsNeeded = status === 'current' && prescription.repeat === 'asNeeded';
  const isUnknown = status === 'current' && isLastDoseUnknown(treatment, time);
  const overdueDose = findOverdueDose(treatment, time);
  const nextDose = isUnknown ? null : findNextDose(treatment, time);
  // Shortly before a dose is due, it must be at hand even if the one before it was never marked.
  const showsNextDose =
    nextDose &&
    (!overdueDose ||
      countMinutesBetween(time.now, nextDose.start) <
        Math.min(countMinutesBetween(overdueDose.start, time.now), MINUTES_PER_DAY));
  const doses = [overdueDose, showsNextDose ? nextDose : null].filter((dose) => dose !== null);
  const instructions = prescription.details?.trim().split('\n').slice(1).join('\n').trim();

  return (
    <RingThrottleProvider rowKeys={doses.map(getDoseKey)}>
      <CardRows>
        {doses.map((dose) => (
          <DoseRow key={getDoseKey(dose)} dose={dose} showsPet />
        ))}
        {isAsNeeded && (
          <StatusRow
            treatment={treatment}
            title={formatPrescription({ ...prescription, minIntervalHours: null }, formatter)}
            action={{
              label: formatMessage('treatments.page.giveNow'),
              onPress: () => giveDose(treatment),
            }}
          />
        )}
        {!isAsNeeded && doses.length === 0 && (
          <StatusRow
            treatment={treatment}
            title={formatStatus(treatment, status, time, formatter).text}
            action={
              isUnknown
                ? {
                    label: formatMessage('treatments.lastGiven.addDate'),
                    onPress: () => setIsAddingDate(true),
                  }
                : undefined
            }
          />
        )}
        {Boolean(instructions) && (
          <Text selectable style={styles.instructions}>
            {instructions}
          </Text>
        )}
        {status === 'current' && !isAsNeeded && !isUnknown && (
          <Button
            variant="text"
            label={formatMessage('treatments.page.extraDose')}
            onPress={() => giveDose(treatment)}
          />
        )}
      </CardRows>
      {isAddingDate && (
        <LastDoseSheet treatment={treatment} onClose={() => setIsAddingDate(false)} />
      )}
    </RingThrottleProvider>
  );
}

const styles = StyleSheet.create({
  action: { marginLeft: SPACING.sm, marginRight: SPACING.lg },
  instructions: { paddingVertical: SPACING.md },
});
