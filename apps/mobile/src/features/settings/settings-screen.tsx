import { summarizePlan } from '@pet-records/domain/reminders/plan-summary';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import Cloud from 'lucide-react-native/icons/cloud';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { selectIsSubscriber } from '../../store/entitlement/entitlement-selectors';
import { useAppSelector } from '../../store/hooks';
import { isPermissionMissing } from '../../store/reminders/reminders-slice';
import type { RootState } from '../../store/root-reducer';
import { selectInstantFormatter } from '../../store/settings/instant-formatter';
import { selectSettings } from '../../store/settings/settings';
import { selectSyncSummary } from '../../store/sync/sync-summary';
import { CardRows } from '../../ui/card';
import { Icon, type IconSource } from '../../ui/icon';
import { ListRow, type ListRowProps } from '../../ui/list-row';
import { LargeHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { DisplaySettings } from './display-settings';
import { LOOKUP_LISTS } from './lookup-lists';

interface LinkRowProps extends Pick<ListRowProps, 'title' | 'subtitle'> {
  icon: IconSource;
  path: string;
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
  const { lastBackupAt } = selectSettings(state);
  if (lastBackupAt === null) return 'No backup yet';
  return `Last backup ${selectInstantFormatter(state).formatDate(lastBackupAt)}`;
}

function selectRemindersText({ reminders: { permission, plan, hasFailed } }: RootState): string {
  if (hasFailed) return 'Some couldn’t be scheduled';
  if (plan.length === 0) return 'None scheduled';
  if (isPermissionMissing(permission)) return 'Notifications are off';
  return `${summarizePlan(plan).reminders.length} scheduled`;
}

export function SettingsScreen(): ReactNode {
  const remindersText = useAppSelector(selectRemindersText);
  const backupText = useAppSelector(selectBackupText);
  const syncText = useAppSelector(selectSyncSummary);
  const planText = useAppSelector(selectIsSubscriber) ? 'Subscribed' : 'Free plan';
  return (
    <Screen>
      <LargeHeader title="Settings" />
      <ScrollContent>
        <CardRows>
          <LinkRow
            icon={Bell}
            title="Reminders"
            subtitle={remindersText}
            path="/settings/reminders"
          />
          <LinkRow icon={Star} title="Subscriptions" subtitle={planText} path="/subscriptions" />
          <LinkRow
            icon={Cloud}
            title="Account & Sync"
            subtitle={syncText}
            path="/settings/account"
          />
        </CardRows>

        <SectionHeading title="Display" />
        <DisplaySettings />

        <SectionHeading title="Lists" />
        <CardRows>
          {LOOKUP_LISTS.map(({ kind, title, icon }) => (
            <LinkRow key={kind} icon={icon} title={title} path={`/settings/lists/${kind}`} />
          ))}
        </CardRows>

        <SectionHeading title="Your records" />
        <CardRows>
          <LinkRow
            icon={DatabaseBackup}
            title="Backup & Restore"
            subtitle={backupText}
            path="/settings/backup"
          />
          <LinkRow icon={FileOutput} title="Export" path="/settings/export" />
          <LinkRow icon={FileInput} title="Import" path="/settings/import" />
          <LinkRow icon={Archive} title="Archive" path="/archive" />
        </CardRows>
      </ScrollContent>
    </Screen>
  );
}
