import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Icon, type IconSource } from './icon';
import { IconCircle } from './icon-circle';
import { layoutStyles, VStack } from './layout';
import { Text } from './text';
import { createStylesHook, useColors } from './theme';
import { RADIUS, SPACING } from './tokens';
import { useUiTexts } from './ui-texts';

interface EmptyStateProps {
  icon: IconSource;
  title: string;
  message?: string;
}

/** Also serves errors. `children` are the actions that lead out of the state. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const styles = useStyles();
  return (
    <VStack gap="md" style={styles.container}>
      <IconCircle tone="info" padding={20}>
        <Icon source={icon} size={32} color="primary" />
      </IconCircle>
      <Text variant="heading" headingLevel={2} style={layoutStyles.centeredText}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" style={layoutStyles.centeredText}>
          {message}
        </Text>
      )}
      {children}
    </VStack>
  );
}

export function LoadingState({ label }: { label?: string }): ReactNode {
  const texts = useUiTexts();
  return (
    <View style={useStyles().container}>
      <ActivityIndicator
        aria-label={label ?? texts.loading}
        size="large"
        color={useColors().primary}
      />
    </View>
  );
}

/** `fraction` is in [0, 1]. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <VStack gap="xs">
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.progress, { width: `${percent}%` }]} />
      </View>
    </VStack>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  progress: { height: '100%', backgroundColor: colors.primary },
}));
