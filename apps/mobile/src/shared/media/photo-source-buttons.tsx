import { usePathname } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';

import {
  CameraPermissionError,
  type PhotoSource,
  type PickedImage,
} from '../../services/photo-picker';
import type { NewPhoto } from '../../store/photos/add-photo';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { HStack, layoutStyles, VStack } from '../../ui/layout';
import { useServices } from '../../services/services-context';

const FAILURE_MESSAGES = {
  camera: 'Couldn’t take a photo. Try again, or choose one from your library.',
  library: 'Couldn’t get that from your library. Check your connection and free storage.',
};

interface PhotoSourceButtonsProps {
  allowsMultiple: boolean;
  /** A sentence that says what the user can do without the camera. */
  cameraAlternative: string;
  isDisabled?: boolean;
  /** Receives at least one photo. Their URIs are valid until this component unmounts. */
  onPick: (photos: NewPhoto[]) => void;
}

/** Opens the library or the camera, and explains a denied permission or a failure. */
export function PhotoSourceButtons({
  allowsMultiple,
  cameraAlternative,
  isDisabled,
  onPick,
}: PhotoSourceButtonsProps): ReactNode {
  const { photoPicker, generateId } = useServices();
  const screenPath = usePathname();
  const [pickedImages] = useState(() => new Set<PickedImage>());
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [failure, setFailure] = useState<PhotoSource | 'permission' | null>(null);

  function acceptImages(images: PickedImage[]): void {
    if (images.length === 0) return;
    for (const image of images) pickedImages.add(image);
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

  const acceptInterruptedImages = useEffectEvent(acceptImages);
  useEffect(() => {
    void photoPicker
      .takeInterruptedImages(screenPath)
      .then((images) => acceptInterruptedImages(images));
  }, [photoPicker, screenPath]);
  useEffect(() => () => pickedImages.forEach((image) => image.releaseCopy()), [pickedImages]);

  return (
    <VStack gap="md">
      <HStack gap="sm" style={layoutStyles.wrap}>
        <Button
          variant="tonal"
          icon={Images}
          label={allowsMultiple ? 'Choose photos' : 'Choose photo'}
          isBusy={activeSource === 'library'}
          isDisabled={isDisabled}
          onPress={() => void pickImages('library')}
          style={styles.button}
        />
        <Button
          variant="tonal"
          icon={Camera}
          label="Take photo"
          isBusy={activeSource === 'camera'}
          isDisabled={isDisabled}
          onPress={() => void pickImages('camera')}
          style={styles.button}
        />
      </HStack>
      {failure === 'permission' ? (
        <Banner
          tone="error"
          message={`This app isn’t allowed to use the camera. ${cameraAlternative}`}
          action={{ label: 'Open settings', onPress: () => void Linking.openSettings() }}
        />
      ) : (
        failure && <Banner tone="error" message={FAILURE_MESSAGES[failure]} />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
