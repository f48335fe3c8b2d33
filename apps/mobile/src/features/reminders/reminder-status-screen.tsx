import { summarizePlan } from '@pet-records/domain/reminders/plan-summary';
import type { ReactNode } from 'react';

import { DELIVERY_SETTINGS } from '../../services/notification-scheduler';
import { useServices } from '../../services/services-context';
import { goBack } from '../../shared/navigation/routes';
import { ReminderBanner } from '../../shared/reminders/reminder-banner';
import { useSystemRequest } from '../../shared/reminders/use-system-request';
import {
  useAppDispatch,
  useAppSelector,
  useFormatter,
  useInstantFormatter,
} from '../../store/hooks';
import { openDeliverySetting, sendTestNotification } from '../../store/reminders/reminder-thunks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CardRows } from '../../ui/card';
import { BellRing } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { useShowToast } from '../../ui/overlays/toast';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { LoadingState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { NextReminders } from './next-reminders';

function ReminderStatus(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const runRequest = useSystemRequest();
  const { formatMessage } = useFormatter();
  const { formatDate } = useInstantFormatter();
  const { openSystemSettings, deliverySettings, requiresOpenApp } = useServices().notifications;
  const { permission, plan, hasFailed } = useAppSelector((state) => state.reminders);
  const { reminders, isTruncated, completeUntilMs } = summarizePlan(plan);

  async function handleTestPress(): Promise<void> {
    const isSent = await dispatch(sendTestNotification());
    showToast({
      message: formatMessage(isSent ? 'reminders.status.testSent' : 'reminders.status.testNotSent'),
    });
  }

  return (
    <ScrollContent gap="md">
      <ReminderBanner />
      <CardRows>
        <ListRow
          title={formatMessage('reminders.status.notifications')}
          value={permission && formatMessage(`reminders.status.permission.${permission}`)}
          hasChevron={openSystemSettings !== undefined}
          onPress={openSystemSettings && (() => runRequest(openSystemSettings))}
        />
        {deliverySettings &&
          DELIVERY_SETTINGS.map((setting) => (
            <ListRow
              key={setting}
              hasChevron
              title={formatMessage(`reminders.status.setting.${setting}`)}
              subtitle={formatMessage(`reminders.status.settingHint.${setting}`)}
              onPress={() => runRequest(() => dispatch(openDeliverySetting(setting)))}
            />
          ))}
        {!hasFailed && (
          <ListRow
            title={formatMessage('reminders.status.scheduled')}
            value={String(reminders.length)}
          />
        )}
        {!hasFailed && completeUntilMs !== undefined && (
          <ListRow
            title={formatMessage('reminders.status.upTo')}
            value={formatDate(completeUntilMs)}
          />
        )}
      </CardRows>
      {(isTruncated || plan.length === 0) && (
        <Text variant="caption" color="textMuted">
          {formatMessage(isTruncated ? 'reminders.status.truncated' : 'reminders.status.empty')}
        </Text>
      )}
      {requiresOpenApp && <Banner tone="info" message={formatMessage('reminders.openAppNotice')} />}
      <Button
        icon={BellRing}
        label={formatMessage('reminders.status.sendTest')}
        onPress={() => runRequest(handleTestPress)}
      />
      {reminders.length > 0 && <NextReminders notifications={reminders} />}
    </ScrollContent>
  );
}

export function ReminderStatusScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const isLoading = useAppSelector(
    ({ reminders }) => reminders.permission === null && !reminders.hasFailed,
  );
  return (
    <Screen>
      <BackHeader title={formatMessage('reminders.title')} onBack={goBack} />
      {isLoading ? <LoadingState /> : <ReminderStatus />}
    </Screen>
  );
}
