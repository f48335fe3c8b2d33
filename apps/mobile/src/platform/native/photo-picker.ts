import type { PhotoPicker } from '../../services/photo-picker';

export function createPhotoPicker(): PhotoPicker {
  return {};
}
