import { describe, expect, it } from 'vitest';

import { joinParts } from './text';

describe('joinParts', () => {
  it('omits empty parts', () => {
    expect(joinParts('Miso', null, '', false, '15 Jul 2017')).toBe('Miso · 15 Jul 2017');
  });

  it.each(['مشمش', 'לונה'])('isolates the right-to-left part %s from its neighbors', (name) => {
    expect(joinParts(name, '15 Jul 2017')).toBe(`\u200E\u2068${name}\u2069 · 15 Jul 2017`);
  });
});
