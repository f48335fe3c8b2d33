import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormatter } from '../../store/hooks';
import { Avatar } from '../../ui/avatar';
import { AVATAR_NAMES, type AvatarName } from '../../ui/avatar-names';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useCenteredSelection } from '../../ui/use-centered-selection';

interface AvatarPickerProps {
  value: AvatarName | null;
  onChange: (value: AvatarName) => void;
}

export function AvatarPicker({ value, onChange }: AvatarPickerProps): ReactNode {
  const { formatMessage } = useFormatter();
  const styles = useStyles();
  const { scrollViewProps, recordItemLayout } = useCenteredSelection(value ?? '');
  return (
    <ScrollView {...scrollViewProps} style={styles.scrollView}>
      <View role="radiogroup" aria-label={formatMessage('pets.editor.avatar')} style={styles.row}>
        {AVATAR_NAMES.map((name) => (
          <View key={name} onLayout={(event) => recordItemLayout(name, event)}>
            <Touchable
              role="radio"
              aria-label={formatMessage(`pets.avatars.${name}`)}
              aria-checked={name === value}
              onPress={() => onChange(name)}
            >
              <View style={[styles.outline, name === value && styles.selectedOutline]}>
                <Avatar name={name} size={40} />
              </View>
            </Touchable>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrollView: { marginHorizontal: -SPACING.lg },
  row: { flexDirection: 'row', gap: 2, paddingHorizontal: SPACING.lg },
  outline: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: RADIUS.pill },
  selectedOutline: { borderColor: colors.primary },
}));
