import type { MediaRow } from '@pet-records/domain/tables/media-rows';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { CloudDownload, CloudOff } from '../../ui/icons';
import { PhotoImage } from './photo-image';
import { useImageFile } from './use-image-file';
import { Icon } from '../../ui/icon';
import { createStylesHook } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';

/** A square that clips its content. Without `size`, it is as wide as its parent. */
export function ThumbnailFrame({
  size,
  children,
}: PropsWithChildren<{ size?: number }>): ReactNode {
  return <View style={[useStyles().frame, { width: size ?? '100%' }]}>{children}</View>;
}

/** Must be keyed by the row's id. */
export function Thumbnail({ row, size }: { row: MediaRow; size?: number }): ReactNode {
  const { status, uri } = useImageFile(row, 'thumbnail');
  return (
    <ThumbnailFrame size={size}>
      {uri !== undefined && <PhotoImage uri={uri} />}
      {status === 'downloading' && <Icon source={CloudDownload} size={28} color="textMuted" />}
      {status === 'missing' && <Icon source={CloudOff} size={28} color="textMuted" />}
    </ThumbnailFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.small,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
}));
