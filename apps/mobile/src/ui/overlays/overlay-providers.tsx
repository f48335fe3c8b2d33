import type { PropsWithChildren, ReactNode } from 'react';

import { ConfirmProvider } from './confirm';
import { ToastProvider } from './toast';

export function OverlayProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <ToastProvider>
      <ConfirmProvider>{children}</ConfirmProvider>
    </ToastProvider>
  );
}
