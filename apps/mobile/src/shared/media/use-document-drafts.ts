import type { CalendarDate } from '@pet-records/domain/calendar/calendar-date';
import type { RecordTableName } from '@pet-records/domain/tables/tables';
import { type Dispatch, type SetStateAction, useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import {
  addDocument,
  type DocumentDraft,
  type DocumentTarget,
} from '../../store/media/add-document';

export interface DocumentDrafts {
  drafts: readonly DocumentDraft[];
  setDrafts: Dispatch<SetStateAction<readonly DocumentDraft[]>>;
  addDrafts: (drafts: readonly DocumentDraft[]) => void;
  /** Gives each of `records` its own copy of each draft. */
  saveDrafts: (
    table: RecordTableName,
    records: readonly { id: string; petId: string }[],
  ) => Promise<void>;
  /** Adds each draft to the pet itself. */
  savePetDrafts: (petId: string, date: CalendarDate) => Promise<void>;
}

/** The documents that an editor stores on Save. After a failure, only the unsaved ones remain. */
export function useDocumentDrafts(): DocumentDrafts {
  const dispatch = useAppDispatch();
  const [drafts, setDrafts] = useState<readonly DocumentDraft[]>([]);

  async function saveToTargets(targets: readonly DocumentTarget[]): Promise<void> {
    for (const draft of drafts) {
      for (const target of targets) await dispatch(addDocument(draft, target));
      setDrafts((current) => current.filter(({ id }) => id !== draft.id));
    }
  }

  return {
    drafts,
    setDrafts,
    addDrafts: (newDrafts) => setDrafts((current) => [...current, ...newDrafts]),
    saveDrafts: (recordTable, records) =>
      saveToTargets(records.map(({ id, petId }) => ({ petId, recordTable, recordId: id }))),
    savePetDrafts: (petId, date) => saveToTargets([{ petId, date }]),
  };
}
