import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useGuardedPress } from './double-tap/use-guarded-press';
import { MIN_TOUCH_SIZE } from './tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** react-native-web lets the space bar press only buttons, not checkboxes, radios, switches or tabs. */
const SPACE_KEY_PROPS = Platform.select({
  web: {
    onKeyDown(event: KeyboardEvent<HTMLElement>): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) event.currentTarget.click();
    },
  },
});

/** The base of every control: a full-size touch target that shows when it is pressed. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  // A tab strip scrolls the next tab under the finger, and a quick tap on it is intended.
  const handlePress = useGuardedPress(onPress, role === 'tab' ? role : undefined);
  return (
    <Pressable
      role={role}
      onPress={handlePress}
      {...(role !== 'button' && SPACE_KEY_PROPS)}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
