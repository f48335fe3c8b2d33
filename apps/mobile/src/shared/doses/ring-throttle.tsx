import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '../../ui/host/host-components';

const THROTTLE_DURATION_MS = 300;

const IsThrottledContext = createContext(false);

/**
 * For a list whose rows move when a dose is marked. Its rings ignore taps for a moment after `rowKeys`
 * change, since a tap that was aimed before the move would mark another dose.
 */
export function RingThrottleProvider({
  rowKeys,
  children,
}: PropsWithChildren<{ rowKeys: readonly string[] }>): ReactNode {
  const listKey = rowKeys.join();
  const [settledKey, setSettledKey] = useState(listKey);
  const isThrottled = listKey !== settledKey;
  useEffect(() => {
    if (!isThrottled) return;
    const timer = setTimeout(() => setSettledKey(listKey), THROTTLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isThrottled, listKey]);
  return <IsThrottledContext value={isThrottled}>{children}</IsThrottledContext>;
}

/** Apart from its ring, so that the throttle renders one view per row. */
export function ThrottledView({ children }: PropsWithChildren): ReactNode {
  return <Box style={use(IsThrottledContext) && styles.throttled}>{children}</Box>;
}

const styles = StyleSheet.create({ throttled: { pointerEvents: 'none' } });
