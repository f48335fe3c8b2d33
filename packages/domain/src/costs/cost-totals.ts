import { MAX_COST_DECIMAL_COUNT } from '../schemas/fields';
import type { PetRecords } from '../tables/tables';
import { groupByKey } from '../utilities/group-by-key';
import type { CostItem } from './cost-items';

const MINOR_UNITS_PER_UNIT = 10 ** MAX_COST_DECIMAL_COUNT;

export interface CostGroup {
  /** The `typeKey` or `petId` of `items`. */
  key: string;
  label: string;
  /** In the same unit as `cost`. */
  total: number;
  items: CostItem[];
}

/** Sums in integer minor units, so that 0.10 + 0.20 is 0.30. */
function sumAmounts(amounts: readonly (number | null)[]): number {
  const minorUnitCount = amounts.reduce<number>(
    (sum, amount) => sum + Math.round((amount ?? 0) * MINOR_UNITS_PER_UNIT),
    0,
  );
  return minorUnitCount / MINOR_UNITS_PER_UNIT;
}

export function sumCosts(items: readonly { cost: number | null }[]): number {
  return sumAmounts(items.map(({ cost }) => cost));
}

export interface CostTotals {
  cost: number;
  reimbursedAmount: number;
  /** Negative if more was paid back than was spent. */
  remainder: number;
}

export function computeCostTotals(
  items: readonly Record<'cost' | 'reimbursedAmount', number | null>[],
): CostTotals {
  const cost = sumCosts(items);
  const reimbursedAmount = sumAmounts(items.map((item) => item.reimbursedAmount));
  return { cost, reimbursedAmount, remainder: sumAmounts([cost, -reimbursedAmount]) };
}

function compareGroups(first: CostGroup, second: CostGroup): number {
  return second.total - first.total || (first.key < second.key ? -1 : 1);
}

/** Prefers the shorter label, which is the one without "(removed)", then the capitalized one. */
function chooseTypeLabel(label: string, { typeLabel }: CostItem): string {
  if (typeLabel.length !== label.length) return typeLabel.length < label.length ? typeLabel : label;
  return typeLabel < label ? typeLabel : label;
}

/** One group per distinct type label, in descending order of total. */
export function groupCostsByType(costItems: readonly CostItem[]): CostGroup[] {
  return [...groupByKey(costItems, (item) => item.typeKey)]
    .map(([key, items]) => {
      const label = items.reduce(chooseTypeLabel, items[0].typeLabel);
      return { key, label, total: sumCosts(items), items };
    })
    .sort(compareGroups);
}

/** One group per pet that has a cost item, in descending order of total. */
export function groupCostsByPet(
  costItems: readonly CostItem[],
  pets: readonly PetRecords[],
): CostGroup[] {
  const itemsByPetId = groupByKey(costItems, (item) => item.petId);
  return pets
    .flatMap(({ pet }) => {
      const items = itemsByPetId.get(pet.id);
      return items ? [{ key: pet.id, label: pet.name, total: sumCosts(items), items }] : [];
    })
    .sort(compareGroups);
}
