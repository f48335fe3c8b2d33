import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';
import { type ColorName, SPACING } from './tokens';

export function SectionHeading({ title, color }: { title: string; color?: ColorName }): ReactNode {
  return (
    <Text variant="strong" color={color} headingLevel={2} style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
