import fc from 'fast-check';
import { expect, it } from 'vitest';

import { compareBySortIndex, planMove } from './sort-index';

function buildRows(sortIndices) {
  return sortIndices.map((sortIndex, index) => ({ id: 'abcdefgh'[index], sortIndex }));
}

function listOrderedIds(rows, changes = []) {
  return rows
    .map((row) => ({
      id: row.id,
      sortIndex: changes.find((change) => change.row === row)?.sortIndex ?? row.sortIndex,
    }))
    .sort(compareBySortIndex)
    .map(({ id }) => id);
}

it.each([
  ['c', 'before', 'a', [0]],
  ['c', 'after', 'a', [1536]],
  ['a', 'after', 'c', [4096]],
  ['b', 'after', 'a', []],
  ['b', 'after', 'absent', []],
])('moves %s %s %s by writing the sort indices %j', (movedId, position, targetId, expected) => {
  const changes = planMove(buildRows([1024, 2048, 3072]), { movedId, position, targetId });
  expect(changes.map(({ sortIndex }) => sortIndex)).toEqual(expected);
});

it('moves one row and keeps the order of the others, for any sort indices', () => {
  const sortIndexArbitrary = fc.oneof(
    fc.integer({ min: -3, max: 3 }),
    fc.maxSafeInteger(),
    fc.constantFrom(Number.MIN_SAFE_INTEGER, Number.MAX_SAFE_INTEGER),
  );
  fc.assert(
    fc.property(
      fc.array(sortIndexArbitrary, { minLength: 4, maxLength: 8 }).map(buildRows),
      fc.shuffledSubarray([...'abcd'], { minLength: 2 }),
      fc.constantFrom('before', 'after'),
      (rows, [movedId, targetId], position) => {
        const expectedIds = listOrderedIds(rows).filter((id) => id !== movedId);
        expectedIds.splice(
          expectedIds.indexOf(targetId) + Number(position === 'after'),
          0,
          movedId,
        );
        const changes = planMove(rows, { movedId, position, targetId });
        expect(listOrderedIds(rows, changes)).toEqual(expectedIds);
        expect(changes.every(({ sortIndex }) => Number.isSafeInteger(sortIndex))).toBe(true);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
