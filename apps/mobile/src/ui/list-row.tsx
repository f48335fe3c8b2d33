import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsStackedLayout } from './breakpoints';
import { Box } from './host/host-components';
import { Icon } from './icon';
import { ChevronRight } from './icons';
import { HStack, layoutStyles } from './layout';
import { Text } from './text';
import { SPACING } from './tokens';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  /** Text, or nested `Text` elements with the caption variant. */
  subtitle?: ReactNode;
  /** Shown at the end of the row, such as a cost. */
  value?: string | null;
  leading?: ReactNode;
  /** Outside the touch target, so it can be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  hasChevron,
  onPress,
}: ListRowProps): ReactNode {
  const isStacked = useIsStackedLayout();
  const valueText = Boolean(value) && <Text style={!isStacked && styles.value}>{value}</Text>;
  const content = (
    <>
      {leading}
      <Box style={styles.texts}>
        <Text variant="medium" numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
        {isStacked && valueText}
      </Box>
      {!isStacked && valueText}
      {hasChevron && <Icon source={ChevronRight} color="textMuted" />}
    </>
  );
  const row = onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <Box style={styles.row}>{content}</Box>
  );
  if (!trailing) return row;
  return (
    <HStack gap="sm">
      <Box style={layoutStyles.fill}>{row}</Box>
      {trailing}
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
