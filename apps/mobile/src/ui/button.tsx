import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useBackgroundStyles } from './color-styles';
import { Box } from './host/host-components';
import { Icon, type IconSource } from './icon';
import { layoutStyles } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { type ColorName, FLOATING_SHADOW, RADIUS, SPACING, TONES } from './tokens';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: TONES.info,
  destructive: TONES.error,
  text: { foreground: 'primary', background: null },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** For a label that is ambiguous out of context. Should start with `label`. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconSource;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const backgroundStyles = useBackgroundStyles();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, background && [styles.filled, backgroundStyles[background]], style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon source={icon} color={foreground} />}
      <Text
        variant={background ? 'strong' : 'medium'}
        color={foreground}
        style={[layoutStyles.shrink, layoutStyles.centeredText]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Makes the button a switch in this state. */
  isChecked?: boolean;
}

export function IconButton({ icon, label, onPress, color, isChecked }: IconButtonProps): ReactNode {
  const backgroundStyles = useBackgroundStyles();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.button, isChecked && backgroundStyles.primaryContainer]}
    >
      <Icon source={icon} size={22} color={isChecked ? 'primary' : color} />
    </Touchable>
  );
}

interface FloatingButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'isBusy' | 'onPress'> {
  /** For a screen that widens its content column. */
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen's main action. Scrolling containers reserve room for it below their content. */
export function FloatingButton({ contentStyle, ...props }: FloatingButtonProps): ReactNode {
  return (
    <Box style={[layoutStyles.content, styles.floatingContainer, contentStyle]}>
      <Button {...props} style={styles.floating} />
    </Box>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  filled: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  floatingContainer: {
    position: 'absolute',
    bottom: SPACING.lg,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  floating: { minHeight: 52, maxWidth: '100%', paddingHorizontal: 20, boxShadow: FLOATING_SHADOW },
});
