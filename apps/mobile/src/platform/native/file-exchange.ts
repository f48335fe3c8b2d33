import type { FileExchange } from '../../services/file-exchange';

export function createFileExchange(): FileExchange {
  return {};
}
