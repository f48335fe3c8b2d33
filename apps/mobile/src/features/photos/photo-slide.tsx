import type { Photo } from '@pet-records/domain/tables/tables';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '../../shared/media/photo-image';
import { useImageFile } from '../../shared/media/use-image-file';
import { useFormatter } from '../../store/hooks';
import type { Size } from '../../ui/gallery/gallery-props';
import { CloudOff, ImageOff } from '../../ui/icons';
import { EmptyState, LoadingState } from '../../ui/status-views';

/** The gallery limits panning to the slide's bounds, so those must be the image's. */
function fitSize({ width, height }: Size, frame: Size): Size {
  const scale = Math.min(frame.width / width, frame.height / height);
  return { width: width * scale, height: height * scale };
}

/** Must be keyed by the photo's id. */
export function PhotoSlide({ photo, frame }: { photo: Photo; frame: Size }): ReactNode {
  const { formatMessage } = useFormatter();
  const { status, uri } = useImageFile(photo, 'full');
  const [imageSize, setImageSize] = useState<Size>();
  const [isCorrupt, setIsCorrupt] = useState(false);
  const { width, height } = imageSize ? fitSize(imageSize, frame) : frame;

  if (uri !== undefined && !isCorrupt) {
    return (
      <View
        accessible
        role="img"
        aria-label={photo.caption ?? formatMessage('tables.photos.noun')}
        style={{ width, height }}
      >
        <PhotoImage
          uri={uri}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={({ source }) => setImageSize(source)}
          onError={() => setIsCorrupt(true)}
        />
      </View>
    );
  }
  return (
    <View style={{ width, height }}>
      {isCorrupt && <EmptyState icon={ImageOff} title={formatMessage('photos.viewer.damaged')} />}
      {status === 'downloading' && (
        <LoadingState label={formatMessage('photos.viewer.downloading')} />
      )}
      {status === 'missing' && (
        <EmptyState
          icon={CloudOff}
          title={formatMessage('photos.viewer.missing')}
          message={formatMessage(
            photo.remoteKey === null ? 'photos.viewer.notUploaded' : 'photos.viewer.notDownloaded',
          )}
        />
      )}
    </View>
  );
}
