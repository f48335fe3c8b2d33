import { expect, it } from 'vitest';

import { formatFileName } from './file-names';

it.each([
  ['Rabies certificate.PDF', 'Rabies certificate.pdf'],
  ['../../etc: 50% #1?', 'etc  50   1.pdf'],
  ['a\r\nb', 'a b.pdf'],
  ['...', '_.pdf'],
  ['🐈'.repeat(100), `${'🐈'.repeat(60)}.pdf`],
])('names %j as %j', (baseName, expectedName) => {
  expect(formatFileName(baseName, 'pdf')).toBe(expectedName);
});
