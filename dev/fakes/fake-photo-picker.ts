import type { PhotoPicker } from '../../apps/mobile/src/services/photo-picker';

export type FakePhotoPicker = PhotoPicker;

export function createFakePhotoPicker(): FakePhotoPicker {
  return {};
}
