import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAppSelector, useFormatter } from '../../store/hooks';
import { selectSyncNotice } from '../../store/sync/sync-notices';
import { Banner } from '../../ui/banner';
import { VStack } from '../../ui/layout';

/** Renders nothing, and so takes no `style`, unless sync needs the user's attention. */
export function SyncNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { formatMessage } = useFormatter();
  const code = useAppSelector(selectSyncNotice);
  if (code === null) return null;
  const action = {
    label: formatMessage('common.details'),
    onPress: () => router.navigate('/settings/account'),
  };
  return (
    <VStack gap="sm" style={style}>
      <Banner
        tone="warning"
        icon={CloudOff}
        message={formatMessage(`sync.notice.${code}`)}
        action={action}
      />
    </VStack>
  );
}
