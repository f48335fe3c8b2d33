import { getLookupLabel, type LookupIndex } from '../lookups/labels';
import type { PetRecords } from '../schemas/tables';

/** The data that an export reads and that an import is compared with. */
export interface Household {
  pets: readonly PetRecords[];
  lookupIndex: LookupIndex;
}

/** The label without the "(removed)" suffix, so that an import finds the same item again. */
export function getPlainLabel(lookupIndex: LookupIndex, id: string): string {
  return lookupIndex.get(id)?.label ?? getLookupLabel(lookupIndex, id);
}
