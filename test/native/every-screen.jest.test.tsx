import { screen } from 'expo-router/testing-library';

import { TABLE_PRESENTATIONS } from '../../apps/mobile/src/shared/navigation/table-presentations';
import { createHouseholdRows } from '../support/screen-households';
import { resolveScreenUrl, SCREEN_PATTERNS, SEGMENTS_BY_TABLE } from '../support/screens';
import { renderApp } from './support/render-app';

const REDIRECTS = {
  '/pets/[petId]/phases/[recordId]': '/pets/[petId]/health/[recordId]/treatment',
};

const rows = createHouseholdRows();

/** A phone throws on a string outside a `Text`, which the test renderer and browsers accept. */
function listUnwrappedStrings(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(listUnwrappedStrings);
}

afterEach(() => jest.restoreAllMocks());

it.each(Object.entries(TABLE_PRESENTATIONS))('covers a record of %s', (table, { segment }) => {
  expect(SEGMENTS_BY_TABLE[table]).toBe(segment);
  expect(SCREEN_PATTERNS).toContainEqual(expect.stringContaining(`/${segment}/[recordId]`));
  expect(rows).toContainEqual(expect.objectContaining({ table }));
});

it.each(SCREEN_PATTERNS)('renders %s without a console error', async (pattern) => {
  const consoleError = jest.spyOn(console, 'error');
  const url = resolveScreenUrl(pattern, rows);
  await renderApp({ url, rows });

  const expectedUrl = resolveScreenUrl(REDIRECTS[pattern] ?? pattern, rows);
  expect(screen).toHavePathname(expectedUrl.split('?')[0]);
  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).not.toContain('Something went wrong');
  expect(headings.includes('Not found')).toBe(pattern === '/+not-found');
  expect([screen.toJSON()].flat().flatMap(listUnwrappedStrings)).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});
