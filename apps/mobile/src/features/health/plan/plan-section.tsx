import type { PlainMessageKey } from '@pet-records/domain/messages/message-types';
import { draftNextStep } from '@pet-records/domain/treatments/draft-step';
import { listPhaseSpans } from '@pet-records/domain/treatments/phase-spans';
import type { Phase } from '@pet-records/domain/treatments/phases';
import type { EditScope } from '@pet-records/domain/treatments/plan-edit';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import {
  findPrescribedPhase,
  getTreatmentStatus,
} from '@pet-records/domain/treatments/treatment-status';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { useIsStackedLayout } from '../../../ui/breakpoints';
import { Button } from '../../../ui/button';
import { HStack } from '../../../ui/layout';
import { SectionHeading } from '../../../ui/section-heading';
import { SPACING } from '../../../ui/tokens';
import { PhaseRows } from './phase-rows';
import { PhaseSheet } from './phase-sheet';
import { usePlanCommands } from './use-plan-commands';

const SHOWN_PAST_PHASE_COUNT = 2;

/** The phases of a treatment, newest first, and the commands that add one. */
export function PlanSection({ treatment }: { treatment: Treatment }): ReactNode {
  const { formatMessage } = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const { suspendPlan, resumePlan } = usePlanCommands(treatment);
  const isStacked = useIsStackedLayout();
  const [sheet, setSheet] = useState<{ scope: EditScope; phase: Phase }>();
  const [showsAll, setShowsAll] = useState(false);
  const spans = listPhaseSpans(treatment, time);
  const pastCount = spans.filter(({ state }) => state === 'past').length;
  const hiddenCount = showsAll ? 0 : Math.max(0, pastCount - SHOWN_PAST_PHASE_COUNT);
  const status = getTreatmentStatus(treatment, time);
  const isRunning = status === 'current' || status === 'planned';
  const isSuspended = status === 'paused' || status === 'stopped';

  const renderButton = (labelKey: PlainMessageKey, onPress: () => void): ReactNode => (
    <Button
      variant="text"
      label={formatMessage(labelKey)}
      onPress={onPress}
      style={styles.button}
    />
  );
  return (
    <View>
      <SectionHeading title={formatMessage('treatments.plan.title')} />
      <PhaseRows treatment={treatment} spans={spans.slice(hiddenCount).reverse()}>
        {hiddenCount > 0 && (
          <Button
            variant="text"
            label={formatMessage('treatments.plan.showEarlier', { count: hiddenCount })}
            onPress={() => setShowsAll(true)}
          />
        )}
        {!treatment.pet.archivedOn && (
          <HStack style={isStacked ? styles.stackedCommands : styles.commands}>
            {isSuspended && renderButton('treatments.plan.resume', resumePlan)}
            {status !== 'stopped' &&
              renderButton('treatments.plan.change', () =>
                setSheet({ scope: 'fromNow', phase: findPrescribedPhase(treatment, time) }),
              )}
            {!isSuspended &&
              renderButton('treatments.steps.add', () =>
                setSheet({ scope: 'newStep', phase: draftNextStep(treatment, time) }),
              )}
            {isRunning && renderButton('treatments.plan.pause', () => suspendPlan('pause'))}
            {(isRunning || status === 'paused') &&
              renderButton('treatments.plan.stop', () => suspendPlan('stop'))}
          </HStack>
        )}
      </PhaseRows>
      {sheet && <PhaseSheet {...sheet} treatment={treatment} onClose={() => setSheet(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  commands: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
  stackedCommands: { flexDirection: 'column', alignItems: 'flex-start' },
  button: { maxWidth: '100%' },
});
