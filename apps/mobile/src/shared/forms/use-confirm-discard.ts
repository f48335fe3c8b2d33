import { useFormatter } from '../../store/hooks';
import { useConfirm } from '../../ui/overlays/confirm';

/** Returns a function that resolves to whether the user agrees to lose unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { formatMessage } = useFormatter();
  const requestConfirmation = useConfirm();
  return () =>
    requestConfirmation({
      title: formatMessage('editor.discard.title'),
      message: formatMessage('editor.discard.message'),
      confirmLabel: formatMessage('editor.discard.confirm'),
      cancelLabel: formatMessage('editor.discard.cancel'),
      isDestructive: true,
    });
}
