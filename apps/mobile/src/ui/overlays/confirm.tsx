import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useState,
} from 'react';

import { Button } from '../button';
import { Text } from '../text';
import { Sheet, SheetStackContext } from './sheet';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return requestConfirmation;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<
    Confirmation & { resolve: (isConfirmed: boolean) => void }
  >();
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setRequest({ ...confirmation, resolve })),
    [],
  );
  // The caller of a request that a later one replaces would otherwise wait forever.
  useEffect(() => () => request?.resolve(false), [request]);

  // A notification's button can request a confirmation while any sheet is open.
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const registerSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  function resolveRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(undefined);
  }

  const dialog = request && (
    <SheetStackContext value={null}>
      <Sheet title={request.title} onClose={() => resolveRequest(false)}>
        <Text color="textMuted">{request.message}</Text>
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'destructive' : 'primary'}
          onPress={() => resolveRequest(true)}
        />
        <Button
          label={request.cancelLabel ?? 'Cancel'}
          variant="text"
          onPress={() => resolveRequest(false)}
        />
      </Sheet>
    </SheetStackContext>
  );

  return (
    <ConfirmContext value={requestConfirmation}>
      <SheetStackContext value={{ registerSheet, topSheetId: sheetIds.at(-1), dialog }}>
        {children}
      </SheetStackContext>
      {sheetIds.length === 0 && dialog}
    </ConfirmContext>
  );
}
