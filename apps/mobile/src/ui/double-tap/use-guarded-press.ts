import { useId } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { HostButtonProps } from '../host/host-props';
import { isDoubleTap, type Tap } from './is-double-tap';

const MAX_DISTANCE = 24;

let lastPress: { controlId: string; tap: Tap | undefined } | undefined;

function isClickThrough(controlId: string, tap: Tap | undefined): boolean {
  if (!tap || !lastPress?.tap || controlId === lastPress.controlId) return false;
  // `NaN` for a press by a screen reader, which has no position.
  const distance = Math.hypot(tap.pageX - lastPress.tap.pageX, tap.pageY - lastPress.tap.pageY);
  return distance < MAX_DISTANCE && isDoubleTap(tap, lastPress.tap);
}

/**
 * Wraps `onPress` to ignore the second half of a double tap that began on another control. The first
 * half can close a screen, open a dialog or remove a row, and so put this control under the finger.
 *
 * @param groupId Controls that share it count as one.
 */
export function useGuardedPress(
  onPress: HostButtonProps['onPress'],
  groupId?: string,
): HostButtonProps['onPress'] {
  const ownId = useId();
  const controlId = groupId ?? ownId;
  return (event) => {
    const tap = (event as GestureResponderEvent | undefined)?.nativeEvent;
    if (isClickThrough(controlId, tap)) return;
    lastPress = { controlId, tap };
    onPress(event);
  };
}
