import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = 'apps/mobile/src/app';
const PET_TABS = ['events', 'appointments', 'health', 'training', 'weights', 'photos', 'costs'];

/** Query strings that select a different screen within one route. */
const QUERIES_BY_ROUTE = {
  '/pets/[petId]': PET_TABS.map((tab) => `?tab=${tab}`),
  '/pets/[petId]/report': ['?section=vetSummary'],
  '/reports/preview': ['?section=sitterSheet&petIds=[petId]'],
};

/** One URL pattern per screen, read from the route files so that a new route is never left out. */
export const SCREEN_PATTERNS = readdirSync(ROUTE_DIRECTORY, { recursive: true })
  .map((filePath) => `/${filePath.split(path.sep).join('/')}`)
  .filter((filePath) => /\/[^_/][^/]*\.tsx$/.test(filePath))
  .map((filePath) => filePath.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .flatMap((route) => (QUERIES_BY_ROUTE[route] ?? ['']).map((query) => route + query))
  .sort();

/** Fills `pattern` with the first pet of `rows`, and its first record or else a new one. */
export function resolveScreenUrl(pattern, rows) {
  // A table's name starts with its path segment, as `healthEntries` does with `health`.
  const findRow = (segment) => rows.find(({ table }) => table.startsWith(segment))?.row;
  const segment = /(\w+)\/\[recordId\]/.exec(pattern)?.[1];
  const record = segment && findRow(segment);
  return pattern
    .replace('[petId]', record?.petId ?? findRow('pets').id)
    .replace('[recordId]', record?.id ?? 'new')
    .replace('[groupId]', rows.find(({ row }) => row.groupId)?.row.groupId ?? 'none')
    .replace('[kind]', 'species');
}
