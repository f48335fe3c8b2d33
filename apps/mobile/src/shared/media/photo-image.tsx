import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface PhotoImageProps extends Pick<
  ImageProps,
  'allowDownscaling' | 'contentFit' | 'onError' | 'onLoad'
> {
  uri: string;
}

/** Fills its parent, which carries the accessible name. */
export function PhotoImage({ uri, ...imageProps }: PhotoImageProps): ReactNode {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      // A disk cache would duplicate each local file, and outlive its deletion.
      cachePolicy="memory"
      draggable={false}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
