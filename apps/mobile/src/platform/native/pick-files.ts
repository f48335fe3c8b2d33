import { randomUUID } from 'expo-crypto';
import {
  type DocumentPickerAsset,
  type DocumentPickerOptions,
  getDocumentAsync,
} from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { PickedFile } from '../../services/file-exchange';
import { allocateSharedFile, deleteFileIfPresent } from './files';

function readRange(file: File, offset: number, byteCount: number): Uint8Array<ArrayBuffer> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

function toPickedFile(name: string, file: File): PickedFile {
  return {
    name,
    uri: file.uri,
    byteCount: file.size,
    readRange: (offset, byteCount) =>
      new Promise((resolve) => resolve(readRange(file, offset, byteCount))),
    releaseCopy: () => deleteFileIfPresent(file),
  };
}

async function copyToCache(assets: readonly DocumentPickerAsset[]): Promise<PickedFile[]> {
  const copies = assets.map((asset) => ({ asset, file: allocateSharedFile(randomUUID()) }));
  try {
    for (const { asset, file } of copies) await new File(asset.uri).copy(file);
  } catch (error) {
    for (const { file } of copies) deleteFileIfPresent(file);
    throw error;
  }
  return copies.map(({ asset, file }) => toPickedFile(asset.name, file));
}

/** Resolves to copies, since a provider's own URI may not be seekable. */
export async function pickFiles(options: DocumentPickerOptions = {}): Promise<PickedFile[]> {
  // In Expo Go on Android, the picker's own copy is outside the directories that the app may read.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const assets = (await getDocumentAsync({ ...options, copyToCacheDirectory })).assets ?? [];
  if (!copyToCacheDirectory) return copyToCache(assets);
  return assets.map(({ name, uri }) => toPickedFile(name, new File(uri)));
}
