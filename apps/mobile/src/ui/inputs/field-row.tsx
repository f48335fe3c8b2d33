import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '../host/host-components';
import { SPACING } from '../tokens';
import { useFontScale } from '../use-font-scale';

const MIN_FIELD_WIDTH = 150;

/** A form's fields or buttons side by side. They stack if the row is too narrow for the text size. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH * useFontScale();
  return (
    <Box style={styles.row}>
      {Children.map(
        children,
        (child) => child && <Box style={[styles.cell, { flexBasis }]}>{child}</Box>,
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
