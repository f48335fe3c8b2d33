import type { RowFields } from '../../tables/tables';
import type { ParsedSheet } from '../import-types';

export interface FileSettings {
  timeZone?: string;
  currency?: string;
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

/** The valid settings in `sheet`, if it is an export's sheet of them. */
export function readSettings(sheet: ParsedSheet | null | undefined): FileSettings {
  const values = sheet?.table === 'householdSettings' && sheet.rows[0]?.values;
  if (!values) return {};
  const { timeZone, currency } = values as RowFields<'householdSettings'>;
  return {
    timeZone: timeZone && isTimeZone(timeZone) ? timeZone : undefined,
    currency: currency ?? undefined,
  };
}
