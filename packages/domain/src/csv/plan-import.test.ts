import { randomUUID } from 'node:crypto';

import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { buildHousehold } from '../../../../test/support/household-rows';
import { runToCompletion } from '../utilities/incremental-task';
import { createDefaultLookupItems, getDefaultItemId } from '../lookups/default-items';
import { rowSchemas } from '../tables/row-schemas';
import { parseCsvRows } from './parse-rows';
import { planCsvImport } from './plan-import';
import { readCsvSheet } from './read-sheet';

const DEFAULT_ROWS = createDefaultLookupItems().map((row) => ({ table: 'lookupItems', row }));

function planFile(table, text, existingRows, options) {
  const sheet = runToCompletion(readCsvSheet(text));
  const parsed = runToCompletion(parseCsvRows(sheet, { table, locale: 'en-US' }));
  const task = planCsvImport(parsed, buildHousehold([...DEFAULT_ROWS, ...existingRows]), {
    availablePetSlots: Infinity,
    generateId: randomUUID,
    nowMs: Date.UTC(2027, 0, 7),
    today: '2027-01-07',
    ...options,
  });
  return runToCompletion(task);
}

const petRows = planFile('pets', 'Name,Species\nRex,Dog\nMax,Dog\nMax,Cat', []).rows;

describe('planCsvImport', () => {
  it('writes each missing or removed type once, before the records', () => {
    const food = DEFAULT_ROWS.find(({ row }) => row.id === getDefaultItemId('eventType', 'Food'));
    const text = 'Pet,Date,Type\nrex,2020-05-07,Toys\nRex,2020-05-08,TOYS\nRex,2020-05-09,food';
    const plan = planFile('events', text, [
      ...petRows,
      { ...food, row: { ...food.row, deleted: true } },
    ]);
    const toyFields = { typeId: plan.rows[0].row.id, petId: petRows[0].row.id };
    expect(plan).toMatchObject({ addedCount: 3, createdTypeCount: 2, errors: [] });
    expect(plan.rows.map(({ table, row }) => v.parse(rowSchemas[table], row))).toMatchObject([
      { kind: 'eventType', label: 'Toys' },
      { id: food.row.id, deleted: false },
      toyFields,
      toyFields,
      { typeId: food.row.id },
    ]);
  });

  it('keeps equal rows of one file, and adds nothing the second time', () => {
    const text = 'Pet,Date,Type,Cost\nRex,2020-05-07,Toys,5\nRex,2020-05-07,Toys,5';
    const firstPlan = planFile('events', text, petRows);
    expect(firstPlan.addedCount).toBe(2);
    expect(planFile('events', text, [...petRows, ...firstPlan.rows])).toMatchObject({
      rows: [],
      duplicateCount: 2,
    });
  });

  it('reports unknown and ambiguous pet names, and creates no type for their rows', () => {
    expect(
      planFile('events', 'Pet,Date,Type\nBo,2020-05-07,Toys\n\nMax,2020-05-07,Toys', petRows),
    ).toMatchObject({
      rows: [],
      errors: [
        { lineNumber: 2, message: expect.stringContaining('no pet named “Bo”') },
        { lineNumber: 4, message: expect.stringContaining('2 pets are named “Max”') },
      ],
    });
  });

  it.each(['REX', 'Ｒｅｘ', 'Rex.'])('finds the pet Rex under the name %s', (name) => {
    expect(planFile('weights', `Pet,Date,kg\n${name},2020-05-07,4`, petRows).rows).toMatchObject([
      { row: { petId: petRows[0].row.id } },
    ]);
  });

  it('asks for the pet of a file without a pet column', () => {
    const text = 'Date,Weight (kg)\n2020-05-07,4.2';
    const petId = petRows[2].row.id;
    expect(planFile('weights', text, petRows)).toMatchObject({
      rows: [],
      errors: [{ question: 'pet' }],
    });
    expect(planFile('weights', text, petRows, { petId }).rows).toMatchObject([
      { row: { petId, valueKg: 4.2 } },
    ]);
  });

  it('enforces the pet limit, to which duplicates and invalid rows do not count', () => {
    const text = 'Name,Species,Born\nRex,dog,\nSoon,Dog,2027-01-08\nBo,Dog,\nHop,Rabbit,';
    expect(planFile('pets', text, petRows, { availablePetSlots: 1 })).toMatchObject({
      rows: [{ row: { name: 'Bo' } }],
      duplicateCount: 1,
      overLimitCount: 1,
      errors: [
        { lineNumber: 3, message: expect.stringContaining('future') },
        { lineNumber: 5, message: expect.stringContaining('Subscribe to add “Hop”') },
      ],
    });
  });
});
