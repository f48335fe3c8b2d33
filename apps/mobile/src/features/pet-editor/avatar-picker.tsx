import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Avatar, AVATAR_NAMES, type AvatarName } from '../../ui/avatar';
import type { SelectionProps } from '../../ui/option';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const COLUMN_COUNT = 6;

export function AvatarPicker({
  value,
  onChange,
}: Pick<SelectionProps<AvatarName>, 'value' | 'onChange'>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Avatar" style={styles.grid}>
      {AVATAR_NAMES.map((name) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={`${name} avatar`}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={styles.cell}
        >
          <View style={[styles.outline, name === value && styles.selectedOutline]}>
            <Avatar name={name} size={40} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
  },
  cell: { width: `${Math.floor(100 / COLUMN_COUNT)}%`, alignItems: 'center' },
  outline: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  selectedOutline: { borderColor: colors.primary },
}));
