import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { shallowEqual } from 'react-redux';

import { type DoseReference, selectDose } from '../../store/care/care-selectors';
import { useAppSelector } from '../../store/hooks';
import { DoseSheet } from './dose-sheet';

const DOUBLE_TAP_TIMEOUT_MS = 300;

interface DoseActions {
  openSheet: (reference: DoseReference) => void;
  /** Marking moves rows, so the second tap of a double tap would otherwise mark another dose. */
  isThrottled: boolean;
  startThrottle: () => void;
}

const DoseActionsContext = createContext<DoseActions | null>(null);

export function useDoseActions(): DoseActions {
  const actions = use(DoseActionsContext);
  if (!actions) throw new Error('useDoseActions requires a DoseActionsProvider ancestor');
  return actions;
}

/** Holds the state that the rows of a list share, and that must survive the unmounting of a row. */
export function DoseActionsProvider({ children }: PropsWithChildren): ReactNode {
  const [reference, setReference] = useState<DoseReference>();
  const [isThrottled, setIsThrottled] = useState(false);
  const dose = useAppSelector((state) => reference && selectDose(state, reference), shallowEqual);
  const actions = useMemo(
    () => ({ openSheet: setReference, isThrottled, startThrottle: () => setIsThrottled(true) }),
    [isThrottled],
  );

  useEffect(() => {
    if (!isThrottled) return;
    const timer = setTimeout(() => setIsThrottled(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isThrottled]);

  return (
    <DoseActionsContext value={actions}>
      {children}
      {reference && dose && (
        <DoseSheet reference={reference} dose={dose} onClose={() => setReference(undefined)} />
      )}
    </DoseActionsContext>
  );
}
