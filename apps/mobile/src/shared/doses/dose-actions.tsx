import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';

import { DoseActionsContext, type DoseTarget, IsThrottledContext } from './dose-actions-context';
import { DoseSheet } from './dose-sheet';

const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Holds the state that the dose rows of a list share, and that must survive the unmounting of a row.
 * Rows in a sheet need a provider within that sheet, since iOS cannot present sibling modals.
 */
export function DoseActionsProvider({ children }: PropsWithChildren): ReactNode {
  const [target, setTarget] = useState<DoseTarget>();
  const [isThrottled, setIsThrottled] = useState(false);
  const actions = useMemo(
    () => ({ openSheet: setTarget, startThrottle: () => setIsThrottled(true) }),
    [],
  );

  useEffect(() => {
    if (!isThrottled) return;
    const timer = setTimeout(() => setIsThrottled(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isThrottled]);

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
