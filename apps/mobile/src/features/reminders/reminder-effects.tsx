import type { ReactNode } from 'react';

export function ReminderEffects(): ReactNode {
  return null;
}
