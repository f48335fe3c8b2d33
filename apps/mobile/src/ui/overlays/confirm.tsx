import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useCallback,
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

type Confirm = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that asks the user and resolves to the answer. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<Confirmation & { resolve: (answer: boolean) => void }>();
  const confirm = useCallback<Confirm>(
    (confirmation) => new Promise((resolve) => setRequest({ ...confirmation, resolve })),
    [],
  );

  // A notification's button can request a confirmation while any sheet is open.
  const [sheetIds, setSheetIds] = useState<string[]>([]);
  const registerSheet = useCallback((sheetId: string) => {
    setSheetIds((ids) => [...ids, sheetId]);
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId));
  }, []);

  function resolveRequest(answer: boolean): void {
    setRequest(undefined);
    request?.resolve(answer);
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
    <ConfirmContext value={confirm}>
      <SheetStackContext value={{ registerSheet, frontSheetId: sheetIds.at(-1), dialog }}>
        {children}
      </SheetStackContext>
      {sheetIds.length === 0 && dialog}
    </ConfirmContext>
  );
}
