import { normalizeLabel } from '../lookups/labels';

/** Ignores case, and what keyboards add: full-width letters, no-break spaces and a final period. */
export function getNameKey(name: string): string {
  return normalizeLabel(name.normalize('NFKC')).replace(/\.$/, '');
}
