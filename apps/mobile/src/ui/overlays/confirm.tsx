import {
  type ComponentProps,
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
import { useUiTexts } from '../ui-texts';
import { Sheet } from './sheet';
import { listPresentedIds, type SheetEntry, SheetStackContext } from './sheet-modal';

interface DialogTexts {
  title: string;
  message: string;
  cancelLabel?: string;
}

export interface Confirmation extends DialogTexts {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface ChoiceRequest<Value> extends DialogTexts {
  choices: ({ value: Value } & Pick<ComponentProps<typeof Button>, 'label' | 'variant'>)[];
}

type RequestChoice = <Value>(request: ChoiceRequest<Value>) => Promise<Value | undefined>;

const ChoiceContext = createContext<RequestChoice | null>(null);

/** Returns a function that opens a dialog and resolves to the choice, or `undefined` if canceled. */
export function useChoice(): RequestChoice {
  const requestChoice = use(ChoiceContext);
  if (!requestChoice) throw new Error('useChoice requires a ConfirmProvider ancestor');
  return requestChoice;
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const requestChoice = useChoice();
  return useCallback(
    async ({ confirmLabel: label, isDestructive, ...texts }) => {
      const variant = isDestructive ? 'destructive' : 'primary';
      return (
        (await requestChoice({ ...texts, choices: [{ value: true, label, variant }] })) ?? false
      );
    },
    [requestChoice],
  );
}

export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const texts = useUiTexts();
  const [request, setRequest] = useState<
    ChoiceRequest<unknown> & { resolve: (choiceIndex: number) => void }
  >();
  const requestChoice = useCallback<RequestChoice>(async (newRequest) => {
    const index = await new Promise<number>((resolve) => setRequest({ ...newRequest, resolve }));
    return newRequest.choices[index]?.value;
  }, []);
  // The caller of a request that a later one replaces would otherwise wait forever.
  useEffect(() => () => request?.resolve(-1), [request]);

  // A notification's button can request a confirmation while any sheet is open.
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const registerSheet = useCallback((sheet: SheetEntry) => {
    setSheets((entries) => [...entries, sheet]);
    return () => setSheets((entries) => entries.filter((entry) => entry !== sheet));
  }, []);

  function resolveRequest(choiceIndex: number): void {
    request?.resolve(choiceIndex);
    setRequest(undefined);
  }

  const cancelRequest = (): void => resolveRequest(-1);
  const dialog = request && (
    <SheetStackContext value={null}>
      <Sheet title={request.title} onClose={cancelRequest}>
        <Text color="textMuted">{request.message}</Text>
        {request.choices.map(({ label, variant }, index) => (
          <Button
            key={label}
            label={label}
            variant={variant}
            onPress={() => resolveRequest(index)}
          />
        ))}
        <Button
          label={request.cancelLabel ?? texts.cancel}
          variant="text"
          onPress={cancelRequest}
        />
      </Sheet>
    </SheetStackContext>
  );

  return (
    <ChoiceContext value={requestChoice}>
      <SheetStackContext value={{ registerSheet, presentedIds: listPresentedIds(sheets), dialog }}>
        {children}
      </SheetStackContext>
      {sheets.length === 0 && dialog}
    </ChoiceContext>
  );
}
