import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

export type Tap = GestureResponderEvent['nativeEvent'];

export function isQuickRepeat(tap: Tap, previousTap: Tap): boolean {
  return tap.timestamp - previousTap.timestamp < DOUBLE_TAP_TIMEOUT_MS;
}
