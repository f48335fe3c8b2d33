import { type DefaultItemName, findDefaultItemName } from '../lookups/default-items';

/** What the editor asks for first. Every type can store a value and a duration. */
interface ObservationTraits {
  /** The usual units of a type that is measured. */
  units: readonly string[];
  /** `null` for a type that the user added, which can be either. */
  isMeasured: boolean | null;
  isTimed: boolean;
}

const UNITS_BY_TYPE: Partial<Record<DefaultItemName, readonly string[]>> = {
  Glucose: ['mg/dL', 'mmol/L'],
  Temperature: ['°C', '°F'],
  'Breathing rate': ['/min'],
};

/** The regions in which a unit other than a type's first is customary. */
const REGIONS_BY_UNIT: Record<string, readonly string[]> = {
  'mmol/L': ['AU', 'CA', 'CH', 'CN', 'CZ', 'DK', 'FI', 'GB', 'IE', 'NL', 'NO', 'NZ', 'SE', 'ZA'],
  '°F': ['US'],
};

export function getObservationTraits(typeId: string): ObservationTraits {
  const name = findDefaultItemName('observationType', typeId);
  const units = (name && UNITS_BY_TYPE[name]) ?? [];
  return { units, isMeasured: name ? units.length > 0 : null, isTimed: name === 'Seizure' };
}

/** The unit for a pet's first reading of a type. `locale` is a BCP 47 tag. */
export function getCustomaryUnit(typeId: string, locale: string): string | null {
  const { units } = getObservationTraits(typeId);
  const subtags = locale.split('-');
  const regionalUnit = units.find((unit) =>
    REGIONS_BY_UNIT[unit]?.some((region) => subtags.includes(region)),
  );
  return regionalUnit ?? units[0] ?? null;
}
