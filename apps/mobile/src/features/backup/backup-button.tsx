import type { ReactNode } from 'react';

export function BackupButton(): ReactNode {
  return null;
}
