import fc from 'fast-check';
import { expect, it } from 'vitest';

import { paginateBlocks } from './paginate';
import { choosePaper } from './paper';

const paper = choosePaper('en-US');
const columns = [
  { label: 'Name', widthPercent: 30 },
  { label: 'Details', widthPercent: 70 },
];
const createTable = (rows) => ({ kind: 'table', heading: 'Events', columns, rows });
const createRows = (rowCount) =>
  Array.from({ length: rowCount }, (_value, index) => ({ cells: [String(index), ''] }));

it.each([
  ['en-US', 612],
  ['fr-CA', 612],
  ['en-GB', 595],
  ['de-DE', 595],
])('chooses the paper of %s', (locale, expectedWidth) => {
  expect(choosePaper(locale).width).toBe(expectedWidth);
});

it('keeps every character of notes and cells, in order', () => {
  const textArbitrary = fc
    .tuple(
      fc.string({ unit: fc.constantFrom('a', 'W', ' ', '\n', '猫', '🐕'), minLength: 1 }),
      fc.integer({ min: 1, max: 400 }),
    )
    .map(([text, repeatCount]) => text.repeat(repeatCount));
  const property = fc.property(
    textArbitrary,
    fc.array(fc.tuple(textArbitrary, textArbitrary)),
    (text, cellRows) => {
      const note = { kind: 'note', heading: 'Alerts', text, isAlert: true };
      const blocks = paginateBlocks(
        [[note, createTable(cellRows.map((cells) => ({ cells })))]],
        paper,
      ).flat();
      const rows = blocks.flatMap((block) => block.rows ?? []);
      expect(blocks.map((block) => block.text ?? '').join('')).toBe(text);
      for (const index of [0, 1]) {
        expect(rows.map(({ cells }) => cells[index]).join('')).toBe(
          cellRows.map((cells) => cells[index]).join(''),
        );
        expect(rows.every(({ cells }) => cells[index].isWellFormed())).toBe(true);
      }
    },
  );
  fc.assert(property, { seed: 1 });
});

it('repeats the heading and columns on each page', () => {
  const pages = paginateBlocks([[createTable(createRows(70))]], paper);
  expect(pages).toMatchObject([
    [{ heading: 'Events', columns }],
    [{ heading: 'Events (continued)', columns }],
    [{ heading: 'Events (continued)', columns }],
  ]);
});

it('never leaves the last row alone on a page', () => {
  for (let rowCount = 2; rowCount < 70; rowCount += 1) {
    const rows = createRows(rowCount);
    expect(paginateBlocks([[createTable(rows)]], paper).at(-1)[0].rows.length).toBeGreaterThan(1);
  }
});

it('starts a page for a pet that does not fit entirely on the current one', () => {
  const pages = paginateBlocks(
    [5, 5, 20].map((rowCount) => [createTable(createRows(rowCount))]),
    paper,
  );
  expect(pages.map((tables) => tables.map(({ rows }) => rows.length))).toEqual([[5, 5], [20]]);
});
