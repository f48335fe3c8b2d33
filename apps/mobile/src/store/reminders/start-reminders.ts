import type { AppThunk } from '../create-store';

export function startReminders(): AppThunk {
  return () => undefined;
}
