import { getDefaultItemId } from '../lookups/default-items';
import { type LookupIndex, normalizeLabel } from '../lookups/labels';
import type { HealthEntry } from '../tables/tables';

/**
 * "Vaccine" or "vaccination" in any of the app's languages, so that a report lists the same vaccines
 * in each. Only a whole label matches: a "Vaccine reaction" must never count as a dose.
 */
const VACCINATION_LABEL_PATTERN =
  /^(?:vaccin(?:[eio]|ation|atie|azion[ei])?s?|immuni[sz]ations?|impfung(?:en)?|inenting(?:en)?|vacuna(?:s|ción|ciones)?|vacina(?:s|ção|ções)?|szczepi(?:eni[ae]|onk[ai])|ワクチン(?:接種)?|予防接種)$/;

/** Whether the entry has the default type Vaccination, or a type that the user added for the same. */
export function isVaccination(
  { typeId }: Pick<HealthEntry, 'typeId'>,
  lookupIndex: LookupIndex,
): boolean {
  return (
    typeId === getDefaultItemId('healthType', 'Vaccination') ||
    VACCINATION_LABEL_PATTERN.test(normalizeLabel(lookupIndex.get(typeId)?.label ?? ''))
  );
}
