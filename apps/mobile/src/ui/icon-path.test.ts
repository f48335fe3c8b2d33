import { expect, it } from 'vitest';

import { getIconPath } from './icon-path';

it.each([
  ['path', { d: 'M5 12h14' }, 'M5 12h14'],
  ['path', { d: 'm15 18-6-6 6-6' }, 'M15 18l-6 -6 6 -6'],
  ['path', { d: 'm8.5.5-.25 1h2m1 1v3' }, 'M8.5 .5l-.25 1h2m1 1v3'],
  ['path', { d: 'm3 4h2' }, 'M3 4h2'],
  ['line', { x1: '1', y1: '2', x2: '3', y2: '4' }, 'M1 2L3 4'],
  ['polyline', { points: '1 2 3 4 5 2' }, 'M1 2 3 4 5 2'],
  ['polygon', { points: '1 2 3 4 5 2' }, 'M1 2 3 4 5 2z'],
  ['circle', { cx: '12', cy: '5', r: '3' }, 'M9 5a3 3 0 0 1 6 0a3 3 0 0 1 -6 0z'],
  [
    'circle',
    { cx: '7', cy: '7', r: '.5', fill: 'currentColor' },
    'M6.5 7a0.5 0.5 0 0 1 1 0a0.5 0.5 0 0 1 -1 0zM7 7h.01',
  ],
  ['ellipse', { cx: '12', cy: '5', rx: '9', ry: '3' }, 'M3 5a9 3 0 0 1 18 0a9 3 0 0 1 -18 0z'],
  [
    'rect',
    { x: '3', y: '4', width: '18', height: '10', rx: '2' },
    'M5 4h14a2 2 0 0 1 2 2v6a2 2 0 0 1 -2 2h-14a2 2 0 0 1 -2 -2v-6a2 2 0 0 1 2 -2z',
  ],
])('appends a %s with %j at its own position', (tagName, attributes, expectedPath) => {
  const node = [
    ['path', { d: 'M1 1h9' }],
    [tagName, attributes],
  ];
  expect(getIconPath({ node })).toBe(`M1 1h9${expectedPath}`);
});
