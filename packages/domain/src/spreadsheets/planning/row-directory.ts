import { deriveId } from '../../tables/derive-id';
import { memoizeByValue } from '../../utilities/memoize';
import type { Reference } from '../import-types';
import { getNameKey } from '../name-key';

/**
 * The id of the row that an import creates for the row `fileId` of an export. Another file of that
 * export finds the row by it, and sync cannot merge the copy's records into the original's.
 */
export function deriveImportedId(fileId: string, petId = ''): string {
  return deriveId(petId + fileId, 'import');
}

/** Finds the pets, or the treatments, that other rows name. `scope` is the id of a treatment's pet. */
interface RowDirectory {
  addSavedRow: (scope: string, label: string, id: string) => void;
  /** Records what became of a row of the file: the row `id`, or with `null`, none. */
  addFileRow: (scope: string, reference: Reference, id: string | null) => void;
  /** The rows that `reference` can mean. `null` stands for a row of the file that is left out. */
  listIds: (scope: string, reference: Reference) => (string | null)[];
}

export function createRowDirectory(): RowDirectory {
  const savedIdsByName = new Map<string, (string | null)[]>();
  const fileIdsByName = new Map<string, (string | null)[]>();
  const idsByFileId = new Map<string, string | null>();
  const getLabelKey = memoizeByValue(getNameKey);
  const getImportedId = memoizeByValue((scope: string) =>
    memoizeByValue((fileId: string) => deriveImportedId(fileId, scope)),
  );

  function addName(idsByName: typeof savedIdsByName, key: string, id: string | null): void {
    const ids = idsByName.get(key) ?? [];
    ids.push(id);
    idsByName.set(key, ids);
  }

  return {
    addSavedRow(scope, label, id) {
      addName(savedIdsByName, scope + getLabelKey(label), id);
      idsByFileId.set(scope + id, id);
    },
    addFileRow(scope, { label, id: fileId }, id) {
      addName(fileIdsByName, scope + getLabelKey(label ?? ''), id);
      if (fileId) idsByFileId.set(scope + fileId, id);
    },
    listIds(scope, { label, id: fileId }) {
      const nameKey = scope + getLabelKey(label ?? '');
      const namedIds = fileIdsByName.get(nameKey) ?? savedIdsByName.get(nameKey) ?? [];
      if (!fileId) return namedIds;
      const isKnown = idsByFileId.has(scope + fileId);
      const id = idsByFileId.get(scope + (isKnown ? fileId : getImportedId(scope)(fileId)));
      // An export has an id where a name is not enough, so the name cannot stand in for it.
      if (id === undefined) return [];
      // A row that was copied and given another name still has the id of its original.
      return namedIds.length === 0 || namedIds.includes(id) ? [id] : namedIds;
    },
  };
}
