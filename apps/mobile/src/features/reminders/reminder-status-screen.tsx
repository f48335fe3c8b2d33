import { summarizePlan } from '@pet-records/domain/reminders/plan-summary';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { goBack } from '../../shared/navigation/routes';
import { ReminderBanner } from '../../shared/reminders/reminder-banner';
import { OPEN_APP_NOTICE } from '../../shared/reminders/reminder-field';
import { useReportRequestFailure } from '../../shared/reminders/use-report-request-failure';
import { useServices } from '../../services/services-context';
import type { NotificationPermission } from '../../services/notification-scheduler';
import { useAppDispatch, useAppSelector, useInstantFormatter } from '../../store/hooks';
import {
  openExactAlarmSettings,
  sendTestNotification,
} from '../../store/reminders/reminder-thunks';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { CardRows } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useShowToast } from '../../ui/overlays/toast';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { LoadingState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { openReminderRecord } from './open-reminder-record';

const PREVIEW_COUNT = 5;

const PERMISSION_LABELS: Record<NotificationPermission, string> = {
  granted: 'Allowed',
  prompt: 'Not allowed yet',
  denied: 'Off',
  unsupported: 'Inside the app',
};

function ReminderStatus(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const reportRequestFailure = useReportRequestFailure();
  const { formatDate, formatDateTime } = useInstantFormatter();
  const { notifications } = useServices();
  const { openSystemSettings, requiresOpenApp } = notifications;
  const { permission, plan, hasFailed } = useAppSelector((state) => state.reminders);
  const { reminders, isTruncated, completeUntilMs } = summarizePlan(plan);

  async function handleTestPress(): Promise<void> {
    const isSent = await dispatch(sendTestNotification());
    showToast({
      message: isSent ? 'Test notification sent' : 'Not sent. Allow notifications first.',
    });
  }

  return (
    <ScrollContent gap="md">
      <ReminderBanner />
      <CardRows>
        <ListRow
          title="Notifications"
          value={permission && PERMISSION_LABELS[permission]}
          hasChevron={openSystemSettings !== undefined}
          onPress={openSystemSettings && (() => reportRequestFailure(openSystemSettings()))}
        />
        {notifications.openExactAlarmSettings && (
          <ListRow
            hasChevron
            title="Exact times"
            subtitle="Keep “Alarms & reminders” allowed"
            onPress={() => reportRequestFailure(dispatch(openExactAlarmSettings()))}
          />
        )}
        {!hasFailed && <ListRow title="Scheduled" value={String(reminders.length)} />}
        {!hasFailed && completeUntilMs !== undefined && (
          <ListRow title="Up to" value={formatDate(completeUntilMs)} />
        )}
      </CardRows>
      {(isTruncated || plan.length === 0) && (
        <Text variant="caption" color="textMuted">
          {isTruncated
            ? 'Later reminders are added each time you open the app. You’ll get a notification if they run out.'
            : 'Choose a reminder in an appointment or a health entry, and it appears here.'}
        </Text>
      )}
      {requiresOpenApp && <Banner tone="info" message={OPEN_APP_NOTICE} />}
      <Button
        icon={BellRing}
        label="Send a test notification"
        onPress={() => reportRequestFailure(handleTestPress())}
      />
      {reminders.length > 0 && (
        <View>
          <SectionHeading title="Next reminders" />
          <CardRows>
            {reminders.slice(0, PREVIEW_COUNT).map(({ identifier, title, triggerMs, data }) => (
              <ListRow
                key={identifier}
                hasChevron
                title={title}
                subtitle={formatDateTime(triggerMs)}
                onPress={() => openReminderRecord(data)}
              />
            ))}
          </CardRows>
        </View>
      )}
    </ScrollContent>
  );
}

export function ReminderStatusScreen(): ReactNode {
  const isLoading = useAppSelector(
    ({ reminders }) => reminders.permission === null && !reminders.hasFailed,
  );
  return (
    <Screen>
      <BackHeader title="Reminders" onBack={goBack} />
      {isLoading ? <LoadingState /> : <ReminderStatus />}
    </Screen>
  );
}
