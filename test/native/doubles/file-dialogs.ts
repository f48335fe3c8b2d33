import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// Stands in for expo-document-picker, expo-sharing and @react-native-documents/viewer.

export const sharedFiles = [];
export const viewedFiles = [];

async function readLocalFile(uri, mimeType) {
  if (!uri.startsWith('file://')) throw new Error(`Expected a file URI, received ${uri}`);
  const file = new File(uri);
  return { name: file.name, mimeType, bytes: await file.bytes() };
}

/** Resolves alike whether the user sends the file or cancels. */
export const shareAsync = jest.fn(async (uri, { mimeType }) => {
  sharedFiles.push(await readLocalFile(uri, mimeType));
});

export const errorCodes = { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' };
export const viewDocument = jest.fn(async ({ uri, mimeType }) => {
  viewedFiles.push(await readLocalFile(uri, mimeType));
});

/** The user cancels, unless a file is queued. */
export const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));

/** As in Expo Go, the app cannot read the picker's own copy on Android, or the original on iOS. */
export function queuePickedFile(name, content) {
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
    const directory = copyToCacheDirectory ? Paths.cache : new Directory('file:///provider/');
    directory.create({ idempotent: true, intermediates: true });
    const file = new File(directory, 'picked-file');
    if (copyToCacheDirectory === (Platform.OS === 'ios')) file.write(content);
    return { canceled: false, assets: [{ name, uri: file.uri }] };
  });
}

export function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}

export function cancelDirectoryPicker() {
  const code = Platform.OS === 'ios' ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
  jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(createNativeError(code));
}
