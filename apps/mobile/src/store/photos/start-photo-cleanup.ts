import type { AppThunk } from '../create-store';

export function startPhotoCleanup(): AppThunk {
  return () => undefined;
}
