import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useBackgroundStyles } from './color-styles';
import { Box } from './host/host-components';
import { Icon, type IconSource } from './icon';
import { CircleAlert, Info, TriangleAlert } from './icons';
import { HStack, layoutStyles } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, type Tone, TONES } from './tokens';
import { Touchable } from './touchable';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  tone: Tone;
  message: string;
  icon?: IconSource;
}

const DEFAULT_ICONS = { neutral: Info, info: Info, warning: TriangleAlert, error: CircleAlert };

export function Banner({
  tone,
  message,
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps & { action?: LabeledAction }): ReactNode {
  const { foreground, background } = TONES[tone];
  useEffect(() => {
    // Only a browser announces an element because of its `alert` role.
    if (tone === 'error') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);
  return (
    <Box style={[styles.banner, useBackgroundStyles()[background]]}>
      <Icon source={icon} color={foreground} />
      <Box style={layoutStyles.fill}>
        <Text variant="label" color={foreground} role={tone === 'error' ? 'alert' : undefined}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="strong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Box>
    </Box>
  );
}

/** A compact status, as wide as its text. A long `title` shortens, so that `message` stays whole. */
export function Badge({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
}: NoticeProps & { title?: string }): ReactNode {
  const { foreground, background } = TONES[tone];
  const textProps = { variant: 'label', color: foreground, style: layoutStyles.shrink } as const;
  return (
    <HStack gap="xs" style={[styles.badge, useBackgroundStyles()[background]]}>
      <Icon source={icon} size={14} color={foreground} />
      <HStack style={[layoutStyles.shrink, styles.badgeTexts]}>
        {title !== undefined && (
          <Text {...textProps} numberOfLines={1}>
            {title}
          </Text>
        )}
        <Text {...textProps} numberOfLines={3}>
          {message}
        </Text>
      </HStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
  },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginBottom: -SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
  },
  badgeTexts: { flexWrap: 'wrap', columnGap: SPACING.xs },
});
