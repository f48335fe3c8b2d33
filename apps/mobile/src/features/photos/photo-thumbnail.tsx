import type { Photo } from '@pet-records/domain/tables/tables';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '../../shared/media/photo-image';
import { useImageFile } from '../../shared/media/use-image-file';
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

/** Must be keyed by the photo's id. */
export function PhotoThumbnail({ photo, size }: { photo: Photo; size?: number }): ReactNode {
  const { status, uri } = useImageFile(photo, 'thumbnail');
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
