import { countAvailablePetSlots } from '@pet-records/domain/billing/entitlement';
import { sortRowsNewestFirst } from '@pet-records/domain/records/sort-rows';
import {
  getTableDefinition,
  type Pet,
  type PetRecords,
  RECORD_TABLE_NAMES,
  type RecordTableName,
  type Row,
} from '@pet-records/domain/tables/tables';
import { weakMapMemoize } from '@reduxjs/toolkit';

import { selectIsSubscriber } from '../entitlement/entitlement-selectors';
import type { RootState } from '../root-reducer';
import type { Partition } from '../tables/partition';
import { listLiveChunks, listLiveRows, selectPartition, selectRow } from '../tables/row-selectors';

/** All pets that are not deleted, archived ones included, in no particular order. */
export function selectPets(state: Pick<RootState, 'tables'>): readonly Pet[] {
  return listLiveRows(selectPartition(state, 'pets'));
}

export function selectPet(state: RootState, petId: string): Pet | undefined {
  return selectRow(state, 'pets', { id: petId });
}

export function selectAvailablePetSlots(state: RootState, nowMs?: number): number {
  return countAvailablePetSlots(selectPets(state).length, selectIsSubscriber(state, nowMs));
}

/** Each table is a getter, so only the tables that a caller reads are computed. */
const createPetRecords = weakMapMemoize((pet: Pet, ...partitions: Partition[]) => {
  const records = {
    pet,
    listChunks: (table: RecordTableName) =>
      listLiveChunks(partitions[RECORD_TABLE_NAMES.indexOf(table)] ?? []),
  };
  partitions.forEach((partition, index) => {
    Object.defineProperty(records, RECORD_TABLE_NAMES[index] as string, {
      enumerable: true,
      get: () => listLiveRows(partition),
    });
  });
  return records as PetRecords;
});

/** Keeps its identity until the pet or one of its records changes. */
export function selectPetRecords(state: Pick<RootState, 'tables'>, pet: Pet): PetRecords {
  return createPetRecords(
    pet,
    ...RECORD_TABLE_NAMES.map((table) => selectPartition(state, table, pet.id)),
  );
}

/** `undefined` if the pet is absent or deleted. */
export function selectRecordsByPetId(state: RootState, petId: string): PetRecords | undefined {
  const pet = selectPet(state, petId);
  return pet && selectPetRecords(state, pet);
}

const listAllPetRecords = weakMapMemoize((tables: RootState['tables']) =>
  selectPets({ tables }).map((pet) => selectPetRecords({ tables }, pet)),
);

/** Records are reachable only through their pet, which hides those of a deleted or absent pet. */
export function selectAllPetRecords(state: RootState): readonly PetRecords[] {
  return listAllPetRecords(state.tables);
}

const sortNewestFirst = weakMapMemoize(
  <Table extends RecordTableName>(rows: readonly Row<Table>[], table: Table) =>
    sortRowsNewestFirst(rows, (row) => getTableDefinition(table).getTime(row)),
);

export function selectRecordsNewestFirst<Table extends RecordTableName>(
  state: RootState,
  table: Table,
  petId: string,
): readonly Row<Table>[] {
  return sortNewestFirst(listLiveRows(selectPartition(state, table, petId)), table);
}
