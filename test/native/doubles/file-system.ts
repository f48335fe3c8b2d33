import { Directory, File, Paths } from 'expo-file-system';

// jest-expo backs `File`, `Directory`, `Paths` and file handles with the in-memory native module
// that expo-file-system ships, so a test needs no `jest.mock`. These functions control its state.

function listFiles(directory) {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry : listFiles(entry)));
}

/** The sorted paths, relative to `directory`, of all files beneath it. */
export function listFilePaths(directory) {
  return listFiles(directory)
    .map(({ uri }) => uri.slice(directory.uri.length).replace(/^\//, ''))
    .sort();
}

/** Empties the document and cache directories. */
export function resetFileSystem() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

/** Moves the document directory as an iOS update does. `jest.restoreAllMocks` restores its path. */
export function moveDocumentDirectory() {
  const directory = new Directory('file:///updated-container/document/');
  directory.create({ intermediates: true, overwrite: true });
  for (const entry of Paths.document.list()) entry.moveSync(directory);
  jest.spyOn(Paths, 'document', 'get').mockImplementation(() => new Directory(directory.uri));
}

/** After `successCount` further calls, `File.write` stores half of its content and throws. */
export function simulateFullDisk(successCount = 0) {
  const { write } = File.prototype;
  let callCount = 0;
  return jest.spyOn(File.prototype, 'write').mockImplementation(function (content, options) {
    callCount += 1;
    if (callCount <= successCount) return write.call(this, content, options);
    write.call(this, content.slice(0, content.length / 2), options);
    throw new Error('ENOSPC (No space left on device)');
  });
}
