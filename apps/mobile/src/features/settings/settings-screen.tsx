import { summarizePlan } from '@pet-records/domain/reminders/plan-summary';
import { currencySymbolSchema } from '@pet-records/domain/schemas/settings';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { LanguageNotice } from '../../shared/settings/language-notice';
import {
  selectIsPaymentOverdue,
  selectIsSubscriber,
} from '../../store/entitlement/entitlement-selectors';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { updateHouseholdSettings } from '../../store/household/household-settings';
import { isPermissionMissing } from '../../store/reminders/reminders-slice';
import type { RootState } from '../../store/root-reducer';
import { selectInstantFormatter } from '../../store/settings/instant-formatter';
import { selectFormatter, selectSettings } from '../../store/settings/settings';
import { selectSyncSummary } from '../../store/sync/sync-summary';
import { CardRows } from '../../ui/card';
import { Icon, type IconSource } from '../../ui/icon';
import { Archive, Bell, Cloud, DatabaseBackup, FileInput, FileOutput, Star } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { LargeHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { DeviceSettings } from './device-settings';
import { LOOKUP_LISTS } from './lookup-lists';
import { TextSettingRow } from './text-setting-row';

interface LinkRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  icon: IconSource;
  path: Href;
}

function LinkRow({ icon, path, ...rowProps }: LinkRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      hasChevron
      leading={<Icon source={icon} color="primary" />}
      onPress={() => router.navigate(path)}
    />
  );
}

function selectBackupText(state: RootState): string {
  const { formatMessage } = selectFormatter(state);
  const { lastBackupAt } = selectSettings(state);
  if (lastBackupAt === null) return formatMessage('settings.backup.none');
  const date = selectInstantFormatter(state).formatDate(lastBackupAt);
  return formatMessage('settings.backup.last', { date });
}

function selectRemindersText(state: RootState): string {
  const { formatMessage } = selectFormatter(state);
  const { permission, plan, hasFailed } = state.reminders;
  if (hasFailed) return formatMessage('settings.reminders.failed');
  if (plan.length === 0) return formatMessage('settings.reminders.none');
  if (isPermissionMissing(permission)) return formatMessage('settings.reminders.off');
  return formatMessage('settings.reminders.scheduled', {
    count: summarizePlan(plan).reminders.length,
  });
}

function selectPlanText(state: RootState): string {
  const { formatMessage } = selectFormatter(state);
  if (selectIsPaymentOverdue(state)) return formatMessage('subscriptions.badge.overdue');
  return formatMessage(
    selectIsSubscriber(state) ? 'settings.plan.subscribed' : 'settings.plan.free',
  );
}

export function SettingsScreen(): ReactNode {
  const { formatMessage, options } = useFormatter();
  const remindersText = useAppSelector(selectRemindersText);
  const backupText = useAppSelector(selectBackupText);
  const syncText = formatMessage(`sync.summary.${useAppSelector(selectSyncSummary)}`);
  const planText = useAppSelector(selectPlanText);
  return (
    <Screen>
      <LargeHeader title={formatMessage('settings.title')} />
      <ScrollContent>
        <CardRows>
          <LinkRow
            icon={Bell}
            title={formatMessage('settings.links.reminders')}
            subtitle={remindersText}
            path="/settings/reminders"
          />
          <LinkRow
            icon={Star}
            title={formatMessage('subscriptions.title')}
            subtitle={planText}
            path="/subscriptions"
          />
          <LinkRow
            icon={Cloud}
            title={formatMessage('account.title')}
            subtitle={syncText}
            path="/settings/account"
          />
        </CardRows>

        <SectionHeading title={formatMessage('settings.sections.device')} />
        <VStack gap="sm">
          <LanguageNotice />
          <DeviceSettings />
        </VStack>

        <SectionHeading title={formatMessage('settings.sections.household')} />
        <CardRows>
          <TextSettingRow
            title={formatMessage('settings.currency.title')}
            value={options.currency}
            schema={currencySymbolSchema}
            inputProps={{
              label: formatMessage('settings.currency.label'),
              hint: formatMessage('settings.currency.hint'),
              autoCapitalize: 'none',
            }}
            saveValue={(currency) => updateHouseholdSettings({ currency })}
          />
        </CardRows>

        <SectionHeading title={formatMessage('settings.sections.lists')} />
        <CardRows>
          {LOOKUP_LISTS.map(({ kind, icon }) => (
            <LinkRow
              key={kind}
              icon={icon}
              title={formatMessage(`lists.titles.${kind}`)}
              path={`/settings/lists/${kind}`}
            />
          ))}
        </CardRows>

        <SectionHeading title={formatMessage('settings.sections.records')} />
        <CardRows>
          <LinkRow
            icon={DatabaseBackup}
            title={formatMessage('settings.links.backup')}
            subtitle={backupText}
            path="/settings/backup"
          />
          <LinkRow
            icon={FileOutput}
            title={formatMessage('settings.links.export')}
            path="/settings/export"
          />
          <LinkRow
            icon={FileInput}
            title={formatMessage('settings.links.import')}
            path="/settings/import"
          />
          <LinkRow icon={Archive} title={formatMessage('pets.archive.title')} path="/archive" />
        </CardRows>
      </ScrollContent>
    </Screen>
  );
}
