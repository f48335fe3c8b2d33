import { createDefaultLookupItems, type DefaultItemName } from '../lookups/default-items';
import type { LookupKind } from '../tables/definitions/lookup-items';
import type { LookupItem } from '../tables/tables';
import { memoizeByValue } from '../utilities/memoize';
import { normalizeTerm, type Vocabulary } from './vocabulary';

const listDefaultItems = memoizeByValue((kind: LookupKind) => createDefaultLookupItems([kind]));

/** The default item that is called `label` in any language, as a new device stores it. */
export function findDefaultItem(
  kind: LookupKind,
  label: string,
  { getTerms }: Vocabulary,
): LookupItem | undefined {
  const term = normalizeTerm(label);
  return listDefaultItems(kind).find((item) =>
    getTerms(`lists.defaults.${item.label as DefaultItemName}`).has(term),
  );
}
