import { useEffect, useEffectEvent, useRef } from 'react';

import { useReportRequestFailure } from '../../shared/reminders/use-report-request-failure';
import { useServices } from '../../services/services-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  openExactAlarmSettings,
  requestNotificationPermission,
} from '../../store/reminders/reminder-thunks';
import { useConfirm } from '../../ui/overlays/confirm';

/**
 * Asks for permission, at most once per launch, as soon as a reminder exists. It follows the plan
 * and not an editor, because the first reminder can also come from sync, an import or a restore.
 */
export function usePermissionPrompt(): void {
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const reportRequestFailure = useReportRequestFailure();
  const { notifications } = useServices();
  const isPromptDue = useAppSelector(
    ({ reminders }) => reminders.permission === 'prompt' && reminders.plan.length > 0,
  );
  const hasPromptedRef = useRef(false);

  async function requestPermissions(): Promise<void> {
    await dispatch(requestNotificationPermission());
    if (!notifications.openExactAlarmSettings) return;
    if ((await notifications.getPermission()) !== 'granted') return;
    const isConfirmed = await requestConfirmation({
      title: 'Get reminders on time',
      message:
        'Android can hold a reminder back for up to an hour. To prevent that, allow “Alarms & reminders” on the next screen.',
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await dispatch(openExactAlarmSettings());
  }

  const startPrompt = useEffectEvent(() => reportRequestFailure(requestPermissions()));
  useEffect(() => {
    if (!isPromptDue || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    startPrompt();
  }, [isPromptDue]);
}
