import type { FileExchange } from '../../apps/mobile/src/services/file-exchange';

export type FakeFileExchange = FileExchange;

export function createFakeFileExchange(): FakeFileExchange {
  return {};
}
