import { describe, expect, it } from 'vitest';

import {
  buildAppointment,
  buildEntry,
  buildEvent,
  buildLog,
  buildPet,
  buildPetRecords,
  buildTrainingEntry,
  formatter,
  lookupIndex,
} from '../../../../test/support/row-builders';
import { createLookupIndex } from '../lookups/labels';
import { deriveId } from '../tables/derive-id';
import { listCostItems, sortCostItems } from './cost-items';
import { getCostDateRange } from './cost-ranges';
import { computeCostTotals, groupCostsByPet, groupCostsByType, sumCosts } from './cost-totals';

const context = { lookupIndex, formatter, timeZone: 'UTC' };

function listItems(tables, costRange = 'allTime', index = lookupIndex) {
  return listCostItems(
    [buildPetRecords(tables)],
    { ...context, lookupIndex: index },
    getCostDateRange(costRange, '2027-01-07'),
  );
}

function editLookupItem(index, id, fields) {
  return createLookupIndex(
    [...index.values(), { ...index.get(id), ...fields }],
    formatter.formatMessage,
  );
}

describe('costs', () => {
  it('sums 0.10 and 0.20 to 0.30 and ignores a null cost', () => {
    const items = listItems({ events: [0.1, 0.2, null].map((cost) => buildEvent({ cost })) });
    expect(items).toHaveLength(2);
    expect(sumCosts(items)).toBe(0.3);
  });

  it('sums thousandths exactly', () => {
    expect(sumCosts([{ cost: 3.125 }, { cost: 0.001 }])).toBe(3.126);
  });

  it('keeps a bar at the sum of costs, and totals what was paid back with or without a cost', () => {
    const events = [
      buildEvent({ cost: 100.1, reimbursedAmount: 80 }),
      buildEvent({ reimbursedAmount: 12.5 }),
    ];
    const items = listItems({ events });
    expect(groupCostsByType(items)).toMatchObject([{ total: 100.1 }]);
    expect(computeCostTotals(items)).toEqual({
      cost: 100.1,
      reimbursedAmount: 92.5,
      remainder: 7.6,
    });
  });

  it('merges equal labels across lists, before and after one is removed', () => {
    const event = buildEvent({ cost: 20 });
    const appointment = buildAppointment({ start: '2027-01-14T10:00', cost: 30 });
    const tables = { events: [event], appointments: [appointment] };
    const initialIndex = editLookupItem(lookupIndex, appointment.typeId, { label: ' grooming' });
    const indexAfterRemoval = editLookupItem(initialIndex, event.typeId, { deleted: true });
    expect(groupCostsByType(listItems(tables, 'allTime', initialIndex))).toMatchObject([
      { label: 'Grooming', total: 50 },
    ]);
    expect(groupCostsByType(listItems(tables, 'allTime', indexAfterRemoval))).toMatchObject([
      { label: 'grooming', total: 50 },
    ]);
  });

  it('merges training entries with a type labeled Training', () => {
    const event = buildEvent({ cost: 5 });
    const index = editLookupItem(lookupIndex, event.typeId, { label: 'training' });
    const tables = { events: [event], trainingEntries: [buildTrainingEntry({ cost: 40 })] };
    expect(groupCostsByType(listItems(tables, 'allTime', index))).toMatchObject([
      { label: 'Training', total: 45 },
    ]);
  });

  it('counts an entry once, each log on its own date, and no log of a deleted entry', () => {
    const entry = buildEntry({ start: '2026-12-01T08:00', cost: 62 });
    const healthLogs = [entry, buildEntry()].map((row) =>
      buildLog(row, '2027-01-02T08:00', { cost: 3 }),
    );
    const tables = { healthEntries: [entry], healthLogs };
    expect(groupCostsByType(listItems(tables))).toMatchObject([{ label: 'Medication', total: 65 }]);
    expect(sumCosts(listItems(tables, 'thisYear'))).toBe(3);
  });

  const dates = ['2028-01-01', '2027-12-31', '2027-01-07', '2026-01-08', '2026-01-07'];
  it.each([
    ['allTime', dates],
    ['twelveMonths', ['2027-01-07', '2026-01-08']],
    ['thisYear', ['2027-12-31', '2027-01-07']],
  ])('bounds the range %s', (costRange, expectedDates) => {
    const events = dates.map((date) => buildEvent({ date, cost: 1 })).reverse();
    expect(sortCostItems(listItems({ events }, costRange)).map(({ date }) => date)).toEqual(
      expectedDates,
    );
  });

  it('totals by pet in descending order', () => {
    const pets = Object.entries({ Miso: 5, Biscuit: 9, Pip: null }).map(([name, cost]) => {
      const pet = buildPet({ id: deriveId(name), name });
      return buildPetRecords({ pet, events: [buildEvent({ petId: pet.id, cost })] });
    });
    const items = listCostItems(pets, context, getCostDateRange('allTime', '2027-01-07'));
    expect(groupCostsByPet(items, pets)).toMatchObject([
      { label: 'Biscuit', total: 9 },
      { label: 'Miso', total: 5 },
    ]);
  });
});
