import { useEffect, useEffectEvent, useRef } from 'react';

import { useServices } from '../../services/services-context';
import { useSystemRequest } from '../../shared/reminders/use-system-request';
import { useAppDispatch, useAppSelector, useFormatter } from '../../store/hooks';
import {
  openDeliverySetting,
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
  const { formatMessage } = useFormatter();
  const runRequest = useSystemRequest();
  const { notifications } = useServices();
  const isPromptDue = useAppSelector(
    ({ reminders }) => reminders.permission === 'prompt' && reminders.plan.length > 0,
  );
  const hasPromptedRef = useRef(false);

  async function requestPermissions(): Promise<void> {
    await dispatch(requestNotificationPermission());
    if (!(await notifications.deliverySettings?.listRisks())?.includes('inexact')) return;
    if ((await notifications.getPermission()) !== 'granted') return;
    const isConfirmed = await requestConfirmation({
      title: formatMessage('reminders.prompt.title'),
      message: formatMessage('reminders.prompt.message'),
      confirmLabel: formatMessage('reminders.prompt.confirm'),
      cancelLabel: formatMessage('common.notNow'),
    });
    if (isConfirmed) await dispatch(openDeliverySetting('exactAlarms'));
  }

  const startPrompt = useEffectEvent(() => runRequest(requestPermissions));
  useEffect(() => {
    if (!isPromptDue || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    startPrompt();
  }, [isPromptDue]);
}
