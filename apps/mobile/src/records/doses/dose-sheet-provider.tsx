import { createContext, type PropsWithChildren, type ReactNode, use, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { type DoseReference, selectDose } from '../../store/care/care-selectors';
import { useAppSelector } from '../../store/hooks';
import { DoseSheet } from './dose-sheet';

type OpenDoseSheet = (reference: DoseReference) => void;

const DoseSheetContext = createContext<OpenDoseSheet | null>(null);

export function useOpenDoseSheet(): OpenDoseSheet {
  const openDoseSheet = use(DoseSheetContext);
  if (!openDoseSheet) throw new Error('useOpenDoseSheet requires a DoseSheetProvider ancestor');
  return openDoseSheet;
}

/** Hosts the sheet outside the rows, so that its input survives the unmounting of a row. */
export function DoseSheetProvider({ children }: PropsWithChildren): ReactNode {
  const [reference, setReference] = useState<DoseReference>();
  const dose = useAppSelector((state) => reference && selectDose(state, reference), shallowEqual);
  return (
    <DoseSheetContext value={setReference}>
      {children}
      {reference && dose && (
        <DoseSheet reference={reference} dose={dose} onClose={() => setReference(undefined)} />
      )}
    </DoseSheetContext>
  );
}
