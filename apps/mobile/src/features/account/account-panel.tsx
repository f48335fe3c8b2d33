import type { ReactNode } from 'react';

import { useAction } from '../../shared/actions/use-action';
import { useFormatter } from '../../store/hooks';
import { CardRows } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ImageDown, UserRound } from '../../ui/icons';
import { VStack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useShowToast } from '../../ui/overlays/toast';
import { ProgressBar } from '../../ui/status-views';
import { DeleteAccountButton } from './delete-account-button';
import { SignOutButton } from './sign-out-button';
import { useMissingFiles } from './use-missing-files';

export function AccountPanel({ email }: { email: string }): ReactNode {
  const { formatMessage } = useFormatter();
  const showToast = useShowToast();
  const { runAction } = useAction();
  const { missingCount, downloadedFraction, downloadAll } = useMissingFiles();

  async function downloadFiles(): Promise<void> {
    const count = await downloadAll();
    showToast({
      message:
        count > 0
          ? formatMessage('account.files.failed', { count })
          : formatMessage('account.files.downloaded'),
    });
  }

  return (
    <VStack gap="md">
      <CardRows>
        <ListRow
          leading={<Icon source={UserRound} color="primary" />}
          title={formatMessage('account.signedIn')}
          subtitle={email}
        />
        {missingCount > 0 && (
          <ListRow
            leading={<Icon source={ImageDown} color="primary" />}
            title={formatMessage('account.files.download', { count: missingCount })}
            subtitle={formatMessage('account.files.downloadDetail')}
            hasChevron
            onPress={() => runAction(downloadFiles)}
          />
        )}
      </CardRows>
      {downloadedFraction !== null && (
        <ProgressBar
          label={formatMessage('account.files.downloading')}
          fraction={downloadedFraction}
        />
      )}
      <SignOutButton missingFileCount={missingCount} />
      <DeleteAccountButton downloadAll={downloadAll} />
    </VStack>
  );
}
