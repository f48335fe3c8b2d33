import { useCallback } from 'react';

import type { AppThunk } from '../../store/create-store';
import { useAppDispatch } from '../../store/hooks';
import { useShowToast } from '../../ui/overlays/toast';

export const WRITE_ERROR_MESSAGE =
  'Couldn’t save. Check that this device has free storage, then try again.';

/**
 * Returns a function that dispatches a write made outside a form. It reports a failure in a toast,
 * and calls `onSuccess` otherwise.
 */
export function useRunCommand(): <Result>(
  command: AppThunk<Promise<Result>>,
  onSuccess?: (result: Result) => void,
) => void {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return useCallback(
    (command, onSuccess) => {
      dispatch(command).then(onSuccess, (error: unknown) => {
        console.warn('A command failed', error);
        showToast({ message: WRITE_ERROR_MESSAGE });
      });
    },
    [dispatch, showToast],
  );
}
