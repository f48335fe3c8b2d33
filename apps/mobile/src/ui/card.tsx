import { Children, type PropsWithChildren, type ReactNode } from 'react';

import { Box } from './host/host-components';
import type { BoxProps } from './host/host-props';
import { createStylesHook } from './theme';
import { RADIUS, SPACING } from './tokens';

export function Card({ style, ...props }: BoxProps): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.segment, styles.first, styles.last, styles.padded, style]} {...props} />
  );
}

/** One row of a card, for virtualized lists, in which rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>): ReactNode {
  const styles = useStyles();
  return (
    <Box style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Box style={styles.divider} />}
      {children}
    </Box>
  );
}

/** A card that separates its children with dividers. */
export function CardRows({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children);
  return (
    <Box>
      {Children.map(rows, (row, index) => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </Box>
  );
}

const useStyles = createStylesHook((colors) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: SPACING.lg,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  padded: { paddingVertical: SPACING.md },
  divider: { height: 1, backgroundColor: colors.border },
}));
