import ImageDown from 'lucide-react-native/icons/image-down';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { useFormatter } from '../../store/hooks';
import { Button } from '../../ui/button';
import { CardRows } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/status-views';
import { useAccountActions } from './use-account-actions';
import { useMissingPhotos } from './use-missing-photos';

export function AccountPanel({ email }: { email: string }): ReactNode {
  const { formatCount } = useFormatter();
  const missingPhotos = useMissingPhotos();
  const { missingCount, downloadedFraction } = missingPhotos;
  const { runningAction, runAction } = useAccountActions(missingPhotos);
  return (
    <VStack gap="md">
      <CardRows>
        <ListRow
          leading={<Icon source={UserRound} color="primary" />}
          title="Signed in"
          subtitle={email}
        />
        {missingCount > 0 && (
          <ListRow
            leading={<Icon source={ImageDown} color="primary" />}
            title={`Download ${formatCount(missingCount, 'photo')}`}
            subtitle="Keep every photo on this device."
            hasChevron
            onPress={() => runAction('downloadPhotos')}
          />
        )}
      </CardRows>
      {downloadedFraction !== null && (
        <ProgressBar label="Downloading photos" fraction={downloadedFraction} />
      )}
      <Button variant="tonal" label="Sign out" onPress={() => runAction('signOut')} />
      <Button
        variant="destructive"
        label="Delete account"
        isBusy={runningAction === 'deleteAccount'}
        onPress={() => runAction('deleteAccount')}
      />
    </VStack>
  );
}
