import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

export type Tap = GestureResponderEvent['nativeEvent'];

export function isDoubleTap(tap: Tap, previousTap: Tap): boolean {
  return tap.timestamp - previousTap.timestamp < DOUBLE_TAP_TIMEOUT_MS;
}
