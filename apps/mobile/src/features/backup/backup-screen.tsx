import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { goBack } from '../../shared/navigation/routes';
import { selectSession } from '../../store/account/account-selectors';
import { useAppSelector, useFormatter, useInstantFormatter } from '../../store/hooks';
import { selectAllPetRecords } from '../../store/pets/pet-selectors';
import { selectSettings } from '../../store/settings/settings';
import { Badge } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ShieldAlert, ShieldCheck } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { SectionHeading } from '../../ui/section-heading';
import { Text } from '../../ui/text';
import { BackupButton } from './backup-button';
import { BackupContents } from './backup-contents';
import { RestoreButton } from './restore-button';

const LOCATION_KEY = Platform.select({
  ios: 'backup.locations.ios',
  android: 'backup.locations.android',
  default: 'backup.locations.web',
} as const);

export function BackupScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const petRecords = useAppSelector(selectAllPetRecords);
  const isSignedIn = useAppSelector((state) => Boolean(selectSession(state)));
  const { lastBackupAt } = useAppSelector(selectSettings);
  const { formatDateTime } = useInstantFormatter();
  return (
    <Screen>
      <BackHeader title={formatMessage('backup.title')} onBack={goBack} />
      <ScrollContent>
        <SectionHeading title={formatMessage('backup.create.heading')} />
        <Card>
          <VStack gap="md">
            <BackupContents petCount={petRecords.length} tableSets={petRecords} />
            {lastBackupAt ? (
              <Badge
                tone="info"
                icon={ShieldCheck}
                message={formatMessage('backup.create.lastBackup', {
                  time: formatDateTime(lastBackupAt),
                })}
              />
            ) : (
              <Badge
                tone="warning"
                icon={ShieldAlert}
                message={formatMessage('backup.create.none')}
              />
            )}
            <Text color="textMuted">{formatMessage('backup.create.description')}</Text>
            <BackupButton />
          </VStack>
        </Card>
        <SectionHeading title={formatMessage('backup.restore.heading')} />
        <Card>
          <VStack gap="md">
            <Text color="textMuted">{formatMessage('backup.restore.description')}</Text>
            <RestoreButton />
          </VStack>
        </Card>
        <SectionHeading title={formatMessage('backup.locations.heading')} />
        <VStack gap="sm">
          <Text color="textMuted">{formatMessage(LOCATION_KEY)}</Text>
          {isSignedIn && <Text color="textMuted">{formatMessage('backup.locations.synced')}</Text>}
        </VStack>
      </ScrollContent>
    </Screen>
  );
}
