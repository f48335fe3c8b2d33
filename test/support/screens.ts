import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getDefaultItemId } from '@pet-records/domain/lookups/default-items';

const ROUTE_DIRECTORY = 'apps/mobile/src/app';
const PRESENTATIONS_PATH = 'apps/mobile/src/shared/navigation/table-presentations.ts';
const PET_TABS = [
  'overview',
  'events',
  'appointments',
  'health',
  'training',
  'weights',
  'photos',
  'costs',
];

/** Parsed from the source, since Playwright cannot load the React Native icons that it imports. */
export const SEGMENTS_BY_TABLE = Object.fromEntries(
  [...readFileSync(PRESENTATIONS_PATH, 'utf8').matchAll(/(\w+): \{[^}]*segment: '([\w-]+)'/g)].map(
    ([, table, segment]) => [table, segment],
  ),
);

/** Query strings that select a different screen within one route. */
const QUERIES_BY_ROUTE = {
  '/pets/[petId]': PET_TABS.map((tab) => `?tab=${tab}`),
  '/pets/[petId]/observations/[recordId]': ['?typeId=[typeId]'],
  '/pets/[petId]/report': [
    '?section=vetSummary',
    '?section=observations',
    '?section=vaccinationRecord',
  ],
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
  const pet = rows.find(({ table }) => table === 'pets').row;
  const segment = /([\w-]+)\/\[recordId\]/.exec(pattern)?.[1];
  const record = segment && rows.find(({ table }) => SEGMENTS_BY_TABLE[table] === segment)?.row;
  const parameters = {
    petId: record?.petId ?? pet.id,
    recordId: record?.id ?? 'new',
    groupId: pet.groupId,
    typeId: getDefaultItemId('observationType', 'Glucose'),
    kind: 'species',
  };
  return pattern.replace(/\[(\w+)\]/g, (_match, name) => {
    if (!parameters[name]) throw new Error(`No value for route parameter ${name} of ${pattern}`);
    return parameters[name];
  });
}
