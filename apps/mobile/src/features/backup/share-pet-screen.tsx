import { createMessage } from '@pet-records/domain/messages/message';
import type { Pet } from '@pet-records/domain/tables/tables';
import { type ReactNode, useState } from 'react';

import { ActionStatus } from '../../shared/actions/action-status';
import { useAction } from '../../shared/actions/use-action';
import { NotFoundScreen } from '../../shared/navigation/not-found-screen';
import { goBack } from '../../shared/navigation/routes';
import { useRoutePet } from '../../shared/navigation/use-route-pet';
import { PetAvatar } from '../../shared/pets/pet-avatar';
import { type BackupResult, sharePet } from '../../store/backup/create-backup';
import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectPetRecords } from '../../store/pets/pet-selectors';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Share } from '../../ui/icons';
import { Checkbox } from '../../ui/inputs/checkbox';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { BackHeader, Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-containers';
import { Text } from '../../ui/text';
import { BackupContents } from './backup-contents';
import { OmissionWarnings } from './omission-warnings';

function SharePetPanel({ pet }: { pet: Pet }): ReactNode {
  const { formatMessage } = useFormatter();
  const records = useAppSelector((state) => selectPetRecords(state, pet));
  const [includesCosts, setIncludesCosts] = useState(false);
  const [result, setResult] = useState<BackupResult | null>(null);
  const action = useAction({
    describeError: () => createMessage('backup.share.failed'),
    showsErrorInline: true,
    isCancelable: true,
  });

  function startSharing(): void {
    setResult(null);
    action.runAction(async ({ dispatch, reportProgressAndYield }) =>
      setResult(await dispatch(sharePet(pet, { includesCosts }, reportProgressAndYield))),
    );
  }

  return (
    <Screen>
      <BackHeader title={formatMessage('backup.share.title')} onBack={goBack} />
      <ScrollContent gap="lg">
        <Card>
          <VStack gap="md">
            <HStack gap="md">
              <PetAvatar pet={pet} size={48} />
              <Text variant="heading" numberOfLines={3} style={layoutStyles.fill}>
                {pet.name}
              </Text>
            </HStack>
            <BackupContents tableSets={[records]} />
            <Text color="textMuted">{formatMessage('backup.share.contents')}</Text>
          </VStack>
        </Card>
        <VStack>
          <Checkbox
            label={formatMessage('backup.share.includeCosts')}
            isChecked={includesCosts}
            onChange={setIncludesCosts}
          />
          <Text variant="caption" color="textMuted">
            {formatMessage('backup.share.costsInDocuments')}
          </Text>
        </VStack>
        <Button
          label={formatMessage('backup.share.button')}
          icon={Share}
          isBusy={action.isRunning}
          onPress={startSharing}
        />
        <ActionStatus action={action} />
        {result && <OmissionWarnings omissions={result} />}
        <Text color="textMuted">{formatMessage('backup.share.instructions')}</Text>
      </ScrollContent>
    </Screen>
  );
}

export function SharePetScreen(): ReactNode {
  const pet = useRoutePet();
  return pet ? <SharePetPanel pet={pet} /> : <NotFoundScreen />;
}
