import type { ReactNode } from 'react';

import { VStack } from '../../ui/layout';
import { SourceButtons } from './source-buttons';
import { type ImagePickerOptions, useImagePicker } from './use-image-picker';

/** Opens the library or the camera. */
export function PhotoSourceButtons({
  isDisabled,
  ...options
}: ImagePickerOptions & { isDisabled?: boolean }): ReactNode {
  const { buttons, failureBanner } = useImagePicker(options);
  return (
    <VStack gap="md">
      <SourceButtons isDisabled={isDisabled} buttons={buttons} />
      {failureBanner}
    </VStack>
  );
}
