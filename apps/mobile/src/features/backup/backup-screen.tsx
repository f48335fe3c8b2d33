import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { goBack } from '../../shared/navigation/routes';
import { selectBackupTables } from '../../store/backup/create-backup';
import { useAppSelector, useInstantFormatter } from '../../store/hooks';
import { selectSettings } from '../../store/settings/settings';
import { Badge } from '../../ui/banner';
import { Card } from '../../ui/card';
import { VStack } from '../../ui/layout';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { BackupButton } from './backup-button';
import { BackupContents } from './backup-contents';
import { RestoreButton } from './restore-button';

export function BackupScreen(): ReactNode {
  const tables = useAppSelector(selectBackupTables);
  const { lastBackupAt } = useAppSelector(selectSettings);
  const { formatDateTime } = useInstantFormatter();
  return (
    <Screen>
      <BackHeader title="Backup & Restore" onBack={goBack} />
      <ScrollContent>
        <SectionHeading title="Back up" />
        <Card>
          <VStack gap="md">
            <BackupContents tables={tables} />
            {lastBackupAt ? (
              <Badge
                tone="info"
                icon={ShieldCheck}
                message={`Last backup ${formatDateTime(lastBackupAt)}`}
              />
            ) : (
              <Badge tone="warning" icon={ShieldAlert} message="No backup yet" />
            )}
            <Text color="textMuted">
              One file holds all of it. Keep it in your cloud drive or on a computer, and use it to
              move to a new phone.
            </Text>
            <BackupButton />
          </VStack>
        </Card>
        <SectionHeading title="Restore" />
        <Card>
          <VStack gap="md">
            <Text color="textMuted">
              Bring back the pets, records and photos in a backup. You’ll see what the file holds
              before anything changes.
            </Text>
            <RestoreButton />
          </VStack>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
