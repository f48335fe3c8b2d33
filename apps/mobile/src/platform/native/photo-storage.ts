import type { PhotoStorage } from '../../services/photo-storage';

export function createPhotoStorage(): PhotoStorage {
  return {} as PhotoStorage;
}
