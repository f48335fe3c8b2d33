import type { PlainMessageKey } from '@pet-records/domain/messages/message-types';
import { usePathname } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Linking } from 'react-native';

import {
  CameraPermissionError,
  type PhotoSource,
  type PickedImage,
} from '../../services/photo-picker';
import { useServices } from '../../services/services-context';
import { useFormatter } from '../../store/hooks';
import type { NewPhoto } from '../../store/photos/add-photo';
import { Banner } from '../../ui/banner';
import type { IconSource } from '../../ui/icon';
import { Camera, Images } from '../../ui/icons';
import type { SourceButton } from './source-buttons';
import { useTemporaryCopies } from './use-temporary-copies';

export interface ImagePickerOptions {
  allowsMultiple: boolean;
  /** Says that the camera permission is denied, and what the user can do without it. */
  permissionMessageKey: PlainMessageKey;
  /** Receives at least one image. Their URIs are valid until the calling component unmounts. */
  onPick: (images: NewPhoto[]) => void;
}

interface ImagePicker {
  /** The buttons of the library and the camera. */
  buttons: SourceButton[];
  /** Explains a denied permission or a failure of the last pick. */
  failureBanner: ReactNode;
}

export function useImagePicker({
  allowsMultiple,
  permissionMessageKey,
  onPick,
}: ImagePickerOptions): ImagePicker {
  const { photoPicker, generateId } = useServices();
  const { formatMessage } = useFormatter();
  const screenPath = usePathname();
  const temporaryCopies = useTemporaryCopies();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<PhotoSource | 'permission' | null>(null);

  function acceptImages(images: PickedImage[]): void {
    if (images.length === 0) return;
    for (const image of images) temporaryCopies.add(image);
    onPick(images.map(({ releaseCopy, ...image }) => ({ ...image, id: generateId() })));
  }

  async function pickImages(source: PhotoSource): Promise<void> {
    setFailure(null);
    setActiveSource(source);
    try {
      acceptImages(await photoPicker.pickImages({ source, allowsMultiple, screenPath }));
    } catch (error) {
      const isDenied = error instanceof CameraPermissionError;
      if (!isDenied) console.warn(`Picking from the ${source} failed`, error);
      setFailure(isDenied ? 'permission' : source);
    }
    setActiveSource(null);
  }

  function createButton(
    source: PhotoSource,
    icon: IconSource,
    labelKey: PlainMessageKey,
  ): SourceButton {
    const onPress = (): void => void pickImages(source);
    return { icon, label: formatMessage(labelKey), isBusy: activeSource === source, onPress };
  }

  const acceptInterruptedImages = useEffectEvent(acceptImages);
  useEffect(() => {
    void photoPicker
      .takeInterruptedImages(screenPath)
      .then((images) => acceptInterruptedImages(images));
  }, [photoPicker, screenPath]);

  const failureBanner =
    failure === 'permission' ? (
      <Banner
        tone="error"
        message={formatMessage(permissionMessageKey)}
        action={{
          label: formatMessage('photos.picker.openSettings'),
          onPress: () => void Linking.openSettings(),
        }}
      />
    ) : (
      failure && <Banner tone="error" message={formatMessage(`photos.picker.${failure}Failed`)} />
    );
  const libraryKey = allowsMultiple ? 'photos.picker.choosePhotos' : 'photos.picker.choosePhoto';
  const buttons = [
    createButton('library', Images, libraryKey),
    createButton('camera', Camera, 'photos.picker.takePhoto'),
  ];
  return { buttons, failureBanner };
}
