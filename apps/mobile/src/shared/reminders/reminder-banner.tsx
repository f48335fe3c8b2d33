import { MS_PER_DAY } from '@pet-records/domain/calendar/calendar-date';
import { getLongestIdleMs } from '@pet-records/domain/reminders/plan-summary';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { DeliveryRisk } from '../../services/notification-scheduler';
import { useServices } from '../../services/services-context';
import type { AppDispatch } from '../../store/create-store';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPet } from '../../store/pets/pet-selectors';
import {
  openDeliverySetting,
  requestNotificationPermission,
  rescheduleRequested,
} from '../../store/reminders/reminder-thunks';
import type { RootState } from '../../store/root-reducer';
import { Banner } from '../../ui/banner';
import { AlarmClock, BellOff } from '../../ui/icons';
import { SPACING } from '../../ui/tokens';
import type { PetTabProps } from '../records/pet-tab';
import { useSystemRequest } from './use-system-request';

/** Android hibernates an app after about 90 days without use. */
const HIBERNATION_WARNING_MS = 60 * MS_PER_DAY;

/** `blocked` is a denial in a browser, whose settings the app cannot open. */
type ReminderProblem = 'prompt' | 'denied' | 'blocked' | 'failed' | DeliveryRisk;

function selectProblem(state: RootState, canOpenSettings: boolean): ReminderProblem | undefined {
  const { permission, plan, hasFailed, deliveryRisks } = state.reminders;
  if (hasFailed) return 'failed';
  if (plan.length === 0) return undefined;
  if (permission === 'prompt') return 'prompt';
  if (permission === 'denied') return canOpenSettings ? 'denied' : 'blocked';
  return deliveryRisks.find(
    (risk) =>
      risk !== 'hibernation' ||
      getLongestIdleMs(plan, state.environment.nowMs) > HIBERNATION_WARNING_MS,
  );
}

function ProblemBanner({ problem }: { problem: ReminderProblem }): ReactNode {
  const { formatMessage } = useFormatter();
  const runRequest = useSystemRequest();
  const { openSystemSettings } = useServices().notifications;
  const isAboutTiming = problem === 'inexact' || problem === 'late';

  async function applyRemedy(dispatch: AppDispatch): Promise<void> {
    if (problem === 'prompt') await dispatch(requestNotificationPermission());
    else if (problem === 'denied') await openSystemSettings?.();
    else if (problem === 'hibernation') await dispatch(openDeliverySetting('hibernation'));
    else if (isAboutTiming) await dispatch(openDeliverySetting('exactAlarms'));
    else dispatch(rescheduleRequested());
  }

  return (
    <Banner
      tone={problem === 'failed' ? 'error' : 'warning'}
      icon={isAboutTiming ? AlarmClock : BellOff}
      message={formatMessage(`reminders.problem.${problem}`)}
      action={{
        label: formatMessage(`reminders.remedy.${problem}`),
        onPress: () => runRequest(({ dispatch }) => applyRemedy(dispatch)),
      }}
    />
  );
}

/** Names what keeps reminders from arriving on time, if anything, with the action that fixes it. */
export function ReminderBanner({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const canOpenSettings = useServices().notifications.openSystemSettings !== undefined;
  const problem = useAppSelector((state) => selectProblem(state, canOpenSettings));
  if (!problem) return null;
  return (
    <View style={style}>
      <ProblemBanner problem={problem} />
    </View>
  );
}

/** The banner above the list of a Pet Detail tab. An archived pet has no reminders. */
export function PetReminderBanner({ petId }: PetTabProps): ReactNode {
  const archivedOn = useAppSelector((state) => selectPet(state, petId)?.archivedOn);
  return !archivedOn && <ReminderBanner style={{ marginBottom: SPACING.md }} />;
}
