import type { AppThunk } from '../create-store';

export function startSync(): AppThunk {
  return () => undefined;
}
