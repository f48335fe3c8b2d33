import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { VStack } from '../layout';
import { Text } from '../text';
import { createStylesHook } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { useFontScale } from '../use-font-scale';

export interface FieldFrameProps {
  label: string;
  /** Replaces `hint` while set. */
  error?: string;
  hint?: string;
}

/** The label above an input and the message below it. */
export function FieldFrame({
  label,
  error,
  hint,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactNode {
  return (
    <VStack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {Boolean(error) && (
        <Text variant="caption" color="error" role="alert">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </VStack>
  );
}

const MIN_FIELD_WIDTH = 150;

/** Fields side by side. They stack when the width or the text size leaves too little room. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const styles = useInputStyles();
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { flexBasis }]}>{child}</View>,
      )}
    </View>
  );
}

export const useInputStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 48,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  value: { flex: 1, minWidth: 0, paddingVertical: SPACING.md },
}));
