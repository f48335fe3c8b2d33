import fc from 'fast-check';
import { expect, it } from 'vitest';

import { formatter } from '../../../../../test/support/row-builders';
import { runToCompletion } from '../../utilities/incremental-task';
import { paginateBlocks } from './paginate';
import { choosePaper } from './paper';
import { countLines, splitText } from './wrap-text';

const paper = choosePaper('en-US');
const listPages = (blocksByPet) =>
  runToCompletion(paginateBlocks(blocksByPet, { paper, formatter }));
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
      const blocks = listPages([[note, createTable(cellRows.map((cells) => ({ cells })))]]).flat();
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
  const pages = listPages([[createTable(createRows(70))]]);
  expect(pages).toMatchObject([
    [{ heading: 'Events', columns }],
    [{ heading: 'Events (continued)', columns }],
    [{ heading: 'Events (continued)', columns }],
  ]);
});

it('never leaves the last row alone on a page', () => {
  for (let rowCount = 2; rowCount < 70; rowCount += 1) {
    const rows = createRows(rowCount);
    expect(listPages([[createTable(rows)]]).at(-1)[0].rows.length).toBeGreaterThan(1);
  }
});

it('starts a page for a pet that does not fit entirely on the current one', () => {
  const pages = listPages([5, 5, 20].map((rowCount) => [createTable(createRows(rowCount))]));
  expect(pages.map((tables) => tables.map(({ rows }) => rows.length))).toEqual([[5, 5], [20]]);
});

it('names the pet on every page of a report for several pets', () => {
  const createIdentity = (name) => ({
    kind: 'identity',
    title: 'Sitter sheet',
    period: '',
    name,
    description: '',
    facts: [],
  });
  const pages = listPages(
    ['Miso', 'Pip'].map((name) => [createIdentity(name), createTable(createRows(40))]),
  );
  expect(pages.map(([{ name }]) => name)).toEqual([
    'Miso',
    'Miso (continued)',
    'Pip',
    'Pip (continued)',
  ]);
});

it('leaves room for a header whose words are wider than its column', () => {
  const countFirstPageRows = (label) =>
    listPages([
      [{ ...createTable(createRows(70)), columns: [{ label, widthPercent: 7 }, columns[1]] }],
    ])[0][0].rows.length;
  for (const label of ['Behandlungsänderungen', '前回の体重測定以降の治療変更']) {
    expect(countFirstPageRows(label)).toBeLessThanOrEqual(countFirstPageRows('Day') - 2);
  }
});

it.each([
  ['between full-width characters', 'a 朝と夜に投与する', 'a 朝と夜に'],
  ['before the character that precedes a full stop', '朝夜に投与。次', '朝夜に投'],
  ['before an opening bracket', '朝夜投与（次）', '朝夜投与'],
  ['before a Latin word', '朝夜にInsulin', '朝夜に'],
])('breaks Japanese %s', (_description, text, expectedLine) => {
  expect(splitText(text, 66, 1)[0]).toBe(expectedLine);
  expect(countLines(text, 66)).toBe(2);
});
