import type {
  FileExchange,
  OutputFile,
  PickedFile,
  WriteContent,
} from '../../apps/mobile/src/services/file-exchange';
import { toDataUri } from './memory-media-storage';

type WrittenFile = OutputFile & { bytes: Uint8Array<ArrayBuffer> };

interface FakeFileExchange extends FileExchange {
  /** The files that the user picks next. While it is empty, the user cancels. */
  filesToPick: PickedFile[];
  sharedFiles: WrittenFile[];
  viewedFiles: WrittenFile[];
}

function toBytes(content: Uint8Array<ArrayBuffer> | string): Uint8Array<ArrayBuffer> {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

export function createPickedFile(
  name: string,
  content: Uint8Array<ArrayBuffer> | string,
): PickedFile {
  const bytes = toBytes(content);
  let isReleased = false;
  return {
    name,
    get uri() {
      return toDataUri(bytes);
    },
    byteCount: bytes.length,
    readRange: (offset, byteCount) =>
      isReleased
        ? Promise.reject(new Error(`${name} was read after its release`))
        : Promise.resolve(new Uint8Array(bytes.subarray(offset, offset + byteCount))),
    releaseCopy: () => void (isReleased = true),
  };
}

async function collectFile(file: OutputFile, writeContent: WriteContent): Promise<WrittenFile> {
  const chunks: Uint8Array[] = [];
  await writeContent((chunk) => chunks.push(toBytes(chunk)));
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return { ...file, bytes };
}

export function createFakeFileExchange(): FakeFileExchange {
  const files: FakeFileExchange = {
    filesToPick: [],
    sharedFiles: [],
    viewedFiles: [],
    pickFile: () => Promise.resolve(files.filesToPick.shift() ?? null),
    pickDocuments: () => Promise.resolve(files.filesToPick.splice(0)),
    async shareFile(file, writeContent) {
      files.sharedFiles.push(await collectFile(file, writeContent));
    },
    async viewFile(file, writeContent) {
      files.viewedFiles.push(await collectFile(file, writeContent));
    },
  };
  return files;
}
