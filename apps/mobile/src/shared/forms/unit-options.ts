import { MASS_UNITS, WEIGHT_UNITS } from '@pet-records/domain/numbers/mass-units';

export const WEIGHT_UNIT_OPTIONS = WEIGHT_UNITS.map((unit) => ({ value: unit, label: unit }));
export const MASS_UNIT_OPTIONS = MASS_UNITS.map((unit) => ({ value: unit, label: unit }));
