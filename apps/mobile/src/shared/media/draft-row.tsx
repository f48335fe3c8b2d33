import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/button';
import { X } from '../../ui/icons';
import { HStack, layoutStyles } from '../../ui/layout';
import { SPACING } from '../../ui/tokens';
import { ThumbnailFrame } from './thumbnail';

interface DraftRowProps {
  preview: ReactNode;
  removeLabel: string;
  onRemove: () => void;
}

/** A picked file that is not saved yet. `children` is the input that names it. */
export function DraftRow({
  preview,
  removeLabel,
  onRemove,
  children,
}: PropsWithChildren<DraftRowProps>): ReactNode {
  return (
    <HStack gap="md">
      <ThumbnailFrame size={76}>{preview}</ThumbnailFrame>
      <View style={layoutStyles.fill}>{children}</View>
      <View style={styles.removeButton}>
        <IconButton icon={X} label={removeLabel} color="textMuted" onPress={onRemove} />
      </View>
    </HStack>
  );
}

const styles = StyleSheet.create({
  removeButton: { alignSelf: 'flex-end', marginHorizontal: -SPACING.sm, marginBottom: SPACING.xs },
});
