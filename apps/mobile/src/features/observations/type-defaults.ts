import type { LookupIndex } from '@pet-records/domain/lookups/labels';
import {
  findLastUnit,
  findObservationHistory,
  listNewestObservations,
} from '@pet-records/domain/observations/observation-history';
import {
  getCustomaryUnit,
  getObservationTraits,
} from '@pet-records/domain/observations/observation-types';
import type { PetRecords } from '@pet-records/domain/tables/tables';

export interface TypeDefaults {
  unit: string;
  showsValue: boolean;
  showsDuration: boolean;
}

/** How the editor opens for a type: as this pet's last observation of it was recorded. */
export function getTypeDefaults(
  typeId: string,
  { records, locale }: { records: PetRecords; locale: string },
  lookupIndex: LookupIndex,
): TypeDefaults {
  const { isMeasured, isTimed } = getObservationTraits(typeId);
  const history = findObservationHistory(records, typeId, lookupIndex);
  const lastUnit = history && findLastUnit(history);
  const newestObservations = history ? listNewestObservations(history, 1) : [];
  return {
    unit: (lastUnit === undefined ? getCustomaryUnit(typeId, locale) : lastUnit) ?? '',
    showsValue:
      typeId !== '' && (isMeasured === true || (history?.isMeasured ?? isMeasured === null)),
    showsDuration: isTimed || newestObservations.some(({ durationSec }) => durationSec !== null),
  };
}
