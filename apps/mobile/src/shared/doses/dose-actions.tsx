import pLimit from 'p-limit';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { DoseActionsContext, type DoseTarget } from './dose-actions-context';
import { DoseSheet } from './dose-sheet';

/**
 * Holds the state that the dose rows of a list share, and that must survive the unmounting of a row.
 * Rows in a sheet need a provider within that sheet, since iOS cannot present sibling modals.
 */
export function DoseActionsProvider({ children }: PropsWithChildren): ReactNode {
  const [target, setTarget] = useState<DoseTarget>();
  const [actions] = useState(() => ({ openSheet: setTarget, markQueue: pLimit(1) }));
  return (
    <DoseActionsContext value={actions}>
      {children}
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
