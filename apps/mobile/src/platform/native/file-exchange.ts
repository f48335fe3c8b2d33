import { isRunningInExpoGo } from 'expo';
import { Directory, type File, FileMode } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import {
  type FileExchange,
  type OutputFile,
  ViewerUnavailableError,
  type WriteContent,
} from '../../services/file-exchange';
import { allocateSharedFile, removeCachedFiles } from './files';
import { pickFiles } from './pick-files';

type NativeError = Error & { code?: string };

/** The codes of a canceled directory picker, on Android and on iOS. */
const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function writeTemporaryFile(name: string, writeContent: WriteContent): Promise<File> {
  const file = allocateSharedFile(name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await writeContent((chunk) =>
      handle.writeBytes(typeof chunk === 'string' ? new TextEncoder().encode(chunk) : chunk),
    );
  } catch (error) {
    file.delete();
    throw error;
  } finally {
    handle.close();
  }
  return file;
}

async function shareFile(
  { name, mimeType }: OutputFile,
  writeContent: WriteContent,
): Promise<void> {
  const { uri } = await writeTemporaryFile(name, writeContent);
  await shareAsync(uri, { mimeType, dialogTitle: name });
}

function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let unusedName = name;
  for (let number = 2; usedNames.has(unusedName); number += 1) {
    unusedName = name.replace(/\.\w+$/, `-${number}$&`);
  }
  return unusedName;
}

async function saveFile({ name }: OutputFile, writeContent: WriteContent): Promise<boolean> {
  const directory = await Directory.pickDirectoryAsync().catch((error: NativeError) => {
    if (!CANCELLATION_CODES.includes(error.code)) throw error;
  });
  if (!directory) return false;
  const file = await writeTemporaryFile(findUnusedName(directory, name), writeContent);
  await file.copy(directory).finally(() => file.delete());
  return true;
}

async function viewFile(file: OutputFile, writeContent: WriteContent): Promise<void> {
  // Expo Go lacks the viewer's native module, without which its import throws.
  if (isRunningInExpoGo()) return shareFile(file, writeContent);
  const { errorCodes, viewDocument } = await import('@react-native-documents/viewer');
  const { uri } = await writeTemporaryFile(file.name, writeContent);
  await viewDocument({ uri, mimeType: file.mimeType }).catch((cause: NativeError) => {
    if (cause.code !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) throw cause;
    throw new ViewerUnavailableError(`No installed app opens ${file.mimeType}`, { cause });
  });
}

export function createFileExchange(): FileExchange {
  return {
    pickFile: async () => (await pickFiles())[0] ?? null,
    pickDocuments: () => pickFiles({ multiple: true }),
    shareFile,
    saveFile,
    viewFile,
    removeCachedFiles,
  };
}
