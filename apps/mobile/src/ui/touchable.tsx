import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useGuardedPress } from './double-tap/use-guarded-press';
import { HostButton } from './host/host-components';
import type { HostButtonProps } from './host/host-props';
import { MIN_TOUCH_SIZE } from './tokens';

/** The base of every control: a full-size touch target that shows when it is pressed. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  ...props
}: HostButtonProps): ReactNode {
  // A tab strip scrolls the next tab under the finger, and a quick tap on it is intended.
  const handlePress = useGuardedPress(onPress, role === 'tab' ? role : undefined);
  return <HostButton role={role} onPress={handlePress} style={[styles.target, style]} {...props} />;
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
