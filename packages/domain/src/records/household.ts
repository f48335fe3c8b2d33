import type { LookupIndex } from '../lookups/labels';
import type { PetRecords } from '../tables/tables';

/** The data that an export reads and that an import is compared with. */
export interface Household {
  pets: readonly PetRecords[];
  lookupIndex: LookupIndex;
}
