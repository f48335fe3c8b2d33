import { getDeletedTimestamp } from '@pet-records/domain/sync/cascade-tombstones';
import { resetFutureTimestamps, type ServerClock } from '@pet-records/domain/sync/clock-skew';
import { mergeRows } from '@pet-records/domain/sync/row-versions';
import {
  findTextConflicts,
  getTextBases,
  isTextMissing,
  listChangedTexts,
  type TextBases,
  type TextConflict,
} from '@pet-records/domain/sync/text-conflicts';
import type { Row, TableName } from '@pet-records/domain/tables/tables';

import type { StoredRow } from './partition';

// The ways in which a stored row gets a new version, and what each does to its metadata.

function listOpenConflicts(
  row: Row,
  conflicts: readonly TextConflict[],
): TextConflict[] | undefined {
  const openConflicts = conflicts.filter(
    (conflict, index) =>
      isTextMissing(row, conflict) &&
      index ===
        conflicts.findIndex(
          ({ field, text }) => field === conflict.field && text === conflict.text,
        ),
  );
  return openConflicts.length > 0 && !row.deleted ? openConflicts : undefined;
}

function rebaseTexts(
  table: TableName,
  { row, textBases }: StoredRow,
  serverRow: Row,
): TextBases | undefined {
  return textBases && getTextBases(table, row, serverRow, Object.keys(textBases));
}

/** @param openedRow The version that the user saw, if it can be older than `previous`. */
export function applyLocalEdit(
  table: TableName,
  previous: StoredRow,
  row: Row,
  openedRow?: Row,
): StoredRow {
  const unseenTexts =
    openedRow?.id === row.id ? listChangedTexts(table, previous.row, openedRow) : [];
  const editedBases =
    row.deleted || previous.row.deleted ? undefined : getTextBases(table, row, previous.row);
  return {
    row,
    serverUpdatedAt: previous.serverUpdatedAt,
    resetUpdatedAt: previous.resetUpdatedAt,
    textBases: editedBases ? { ...editedBases, ...previous.textBases } : previous.textBases,
    textConflicts: listOpenConflicts(row, [...(previous.textConflicts ?? []), ...unseenTexts]),
  };
}

/** Returns `storedRow` itself unless a clock that was set ahead has versioned it. */
export function applyServerClock(storedRow: StoredRow, serverClock: ServerClock): StoredRow {
  const baseUpdatedAt = storedRow.resetUpdatedAt ?? storedRow.serverUpdatedAt;
  const row = resetFutureTimestamps(storedRow.row, baseUpdatedAt, serverClock);
  return row === storedRow.row ? storedRow : { ...storedRow, row, resetUpdatedAt: row.updatedAt };
}

/** Records that the server has stored `pushedRow`. A row that was edited since stays pending. */
export function applyAcknowledgment(
  table: TableName,
  storedRow: StoredRow,
  pushedRow: Row,
): StoredRow {
  // Without a JIT, a spread that is followed by new keys takes several times as long.
  return {
    row: storedRow.row,
    serverUpdatedAt: pushedRow.updatedAt,
    serverDeletedAt: storedRow.serverDeletedAt,
    cascadePending: storedRow.cascadePending,
    textBases: rebaseTexts(table, storedRow, pushedRow),
    textConflicts: storedRow.textConflicts,
  };
}

/** The result is pending if a local field wins. */
export function applyRemoteRow(table: TableName, storedRow: StoredRow, remoteRow: Row): StoredRow {
  const { row: localRow, textBases = {}, textConflicts = [] } = storedRow;
  const mergedRow = mergeRows(localRow, remoteRow);
  const newConflicts = findTextConflicts(textBases, { localRow, remoteRow, mergedRow });
  return {
    row: mergedRow,
    serverUpdatedAt: remoteRow.updatedAt,
    serverDeletedAt:
      remoteRow.deleted && !mergedRow.deleted ? getDeletedTimestamp(remoteRow) : undefined,
    cascadePending: mergedRow.deleted ? storedRow.cascadePending : undefined,
    textBases: rebaseTexts(table, { ...storedRow, row: mergedRow }, remoteRow),
    textConflicts: listOpenConflicts(mergedRow, [...textConflicts, ...newConflicts]),
  };
}
