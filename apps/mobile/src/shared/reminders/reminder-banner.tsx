import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPet } from '../../store/pets/pet-selectors';
import {
  openExactAlarmSettings,
  requestNotificationPermission,
  rescheduleRequested,
} from '../../store/reminders/reminder-thunks';
import { isPermissionMissing } from '../../store/reminders/reminders-slice';
import type { RootState } from '../../store/root-reducer';
import { selectSettings } from '../../store/settings/settings';
import { Banner } from '../../ui/banner';
import { SPACING } from '../../ui/tokens';
import type { PetTabProps } from '../records/pet-tab';
import { useServices } from '../../services/services-context';
import { useReportRequestFailure } from './use-report-request-failure';

type ReminderProblem = 'prompt' | 'denied' | 'failed' | 'inexact';

function selectProblem(state: RootState, hasExactAlarmSetting: boolean): ReminderProblem | null {
  const { permission, plan, hasFailed } = state.reminders;
  if (hasFailed) return 'failed';
  if (plan.length === 0) return null;
  if (isPermissionMissing(permission)) return permission;
  const { hasOpenedExactAlarmSettings } = selectSettings(state);
  return hasExactAlarmSetting && !hasOpenedExactAlarmSettings ? 'inexact' : null;
}

function ProblemBanner({ problem }: { problem: ReminderProblem }): ReactNode {
  const dispatch = useAppDispatch();
  const reportRequestFailure = useReportRequestFailure();
  const { openSystemSettings } = useServices().notifications;

  switch (problem) {
    case 'prompt':
      return (
        <Banner
          tone="warning"
          icon={BellOff}
          message="Reminders can’t reach you until you allow notifications."
          action={{
            label: 'Allow notifications',
            onPress: () => reportRequestFailure(dispatch(requestNotificationPermission())),
          }}
        />
      );
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon={BellOff}
          message={
            openSystemSettings
              ? 'Notifications are off, so reminders can’t reach you.'
              : 'Notifications are blocked. To get reminders, allow them in your browser’s site settings.'
          }
          action={
            openSystemSettings
              ? {
                  label: 'Open settings',
                  onPress: () => reportRequestFailure(openSystemSettings()),
                }
              : { label: 'Check again', onPress: () => dispatch(rescheduleRequested()) }
          }
        />
      );
    case 'inexact':
      return (
        <Banner
          tone="warning"
          icon={AlarmClock}
          message="Reminders can be up to an hour late until you allow “Alarms & reminders”."
          action={{
            label: 'Allow exact times',
            onPress: () => reportRequestFailure(dispatch(openExactAlarmSettings())),
          }}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="error"
          message="Some reminders couldn’t be scheduled."
          action={{ label: 'Try again', onPress: () => dispatch(rescheduleRequested()) }}
        />
      );
  }
}

/** Names what keeps reminders from arriving on time, if anything, with the action that fixes it. */
export function ReminderBanner({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const hasExactAlarmSetting = useServices().notifications.openExactAlarmSettings !== undefined;
  const problem = useAppSelector((state) => selectProblem(state, hasExactAlarmSetting));
  if (problem === null) return null;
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
