import { expect, it } from 'vitest';

import { listContactLinks } from './contact-links';

it.each([
  ['Riverside Vets, (555) 010-0142', ['tel:5550100142']],
  [
    'Riverside Vets\n12 Mill Road, Springfield, IL 62704\n555-010-0142',
    ['Riverside Vets, 12 Mill Road, Springfield', 'tel:5550100142'],
  ],
  [
    '12 Mill Road, Springfield IL 62704 555-010-0142',
    ['12 Mill Road, Springfield IL 62704', 'tel:5550100142'],
  ],
  [
    'Dr. Weber, Hauptstraße 5, 10115 Berlin, Tel. 030 / 123 456 78',
    ['Dr. Weber, Hauptstraße 5, 10115 Berlin', 'tel:03012345678'],
  ],
  ['Calle Mayor, 14, Madrid. 912 345 678', ['Calle Mayor, 14, Madrid.', 'tel:912345678']],
  ['+44 (0)20 7946 0958, nights 07700 900123', ['tel:+442079460958', 'tel:07700900123']],
  ['555-010-0142 / 555-010-0199', ['tel:5550100142', 'tel:5550100199']],
  ['555-010-0142 (24 hours)', ['tel:5550100142']],
  ['555-010-0142 24/7', ['tel:5550100142']],
  ['01.23.45.67.89', ['tel:0123456789']],
  ['(11) 91234-5678', ['tel:11912345678']],
  [
    '〒150-0002 東京都渋谷区渋谷2-21-1\n０３-１２３４-５６７８',
    ['〒150-0002 東京都渋谷区渋谷2-21-1', 'tel:0312345678'],
  ],
  [
    'desk@vets.example, www.vets.example.',
    ['mailto:desk@vets.example', 'https://www.vets.example'],
  ],
  ['Open 08.00-18.00, client since 2019-03-01, room 4', []],
  ['javascript:alert(1)', []],
])('finds the links in %j', (text, expectedTargets) => {
  expect(listContactLinks(text).map(({ target }) => target)).toEqual(expectedTargets);
});
