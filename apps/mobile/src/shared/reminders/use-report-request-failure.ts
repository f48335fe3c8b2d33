import { useCallback } from 'react';

import { useShowToast } from '../../ui/overlays/toast';

/** Returns a function that reports in a toast if a request to the operating system rejects. */
export function useReportRequestFailure(): (request: Promise<void>) => void {
  const showToast = useShowToast();
  return useCallback(
    (request) => {
      request.catch((error: unknown) => {
        console.warn('A notification system request failed', error);
        showToast({
          message: 'That didn’t work. Check this app’s notifications in your settings.',
        });
      });
    },
    [showToast],
  );
}
