import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectDoseLogCount } from '../../store/treatments/treatment-selectors';
import { DoseActionsContext, type DoseTarget, IsThrottledContext } from './dose-actions-context';
import { DoseSheet } from './dose-sheet';

const THROTTLE_DURATION_MS = 300;

/**
 * True for a moment after a log is added or removed, here or by sync. That moves rows, so a tap that
 * was aimed before it would mark another dose.
 */
function useIsThrottled(): boolean {
  const logCount = useAppSelector(selectDoseLogCount);
  const [settledCount, setSettledCount] = useState(logCount);
  const isThrottled = logCount !== settledCount;
  useEffect(() => {
    if (!isThrottled) return;
    const timer = setTimeout(() => setSettledCount(logCount), THROTTLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isThrottled, logCount]);
  return isThrottled;
}

/**
 * Holds the state that the dose rows of a list share, and that must survive the unmounting of a row.
 * Rows in a sheet need a provider within that sheet, since iOS cannot present sibling modals.
 */
export function DoseActionsProvider({ children }: PropsWithChildren): ReactNode {
  const [target, setTarget] = useState<DoseTarget>();
  const actions = useMemo(() => ({ openSheet: setTarget }), []);
  const isThrottled = useIsThrottled();
  return (
    <DoseActionsContext value={actions}>
      <IsThrottledContext value={isThrottled}>{children}</IsThrottledContext>
      {target && (
        <DoseSheet
          key={JSON.stringify(target)}
          target={target}
          onClose={() => setTarget(undefined)}
        />
      )}
    </DoseActionsContext>
  );
}
