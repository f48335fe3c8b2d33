import type {
  FileExchange,
  OutputFile,
  PickedFile,
} from '../../apps/mobile/src/services/file-exchange';

interface FakeFileExchange extends FileExchange {
  /** The results of the next `pickFile` calls. While it is empty, the user cancels. */
  filesToPick: PickedFile[];
  sharedFiles: (OutputFile & { bytes: Uint8Array<ArrayBuffer> })[];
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
    byteCount: bytes.length,
    readRange: (offset, byteCount) =>
      isReleased
        ? Promise.reject(new Error(`${name} was read after its release`))
        : Promise.resolve(new Uint8Array(bytes.subarray(offset, offset + byteCount))),
    releaseCopy: () => void (isReleased = true),
  };
}

export function createFakeFileExchange(): FakeFileExchange {
  const files: FakeFileExchange = {
    filesToPick: [],
    sharedFiles: [],
    pickFile: () => Promise.resolve(files.filesToPick.shift() ?? null),
    async shareFile(file, writeContent) {
      const chunks: Uint8Array[] = [];
      await writeContent((chunk) => chunks.push(toBytes(chunk)));
      const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
      let offset = 0;
      for (const chunk of chunks) {
        bytes.set(chunk, offset);
        offset += chunk.length;
      }
      files.sharedFiles.push({ ...file, bytes });
    },
  };
  return files;
}
