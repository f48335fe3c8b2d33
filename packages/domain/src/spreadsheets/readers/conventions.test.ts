import { describe, expect, it } from 'vitest';

import { parseColumn, parseRecords } from '../../../../../test/support/parse-records';

describe('dates', () => {
  it.each([
    '2020-05-07',
    '7 May 2020',
    'May 7, 2020',
    '07.05.2020',
    '7. 5. 20',
    '2020/5/7',
    '20200507',
    '07-May-20',
    'Thursday, May 7th, 2020',
    '7. Mai 2020',
    'Donnerstag, 7. Mai 2020',
    '2020/05/07 8:01:22 AM GMT+1',
    '2020/05/07 8:01:22 AM EST',
    '2020-05-07 10:00:00+00',
    '2020-05-07 00:00:00',
    '2020-05-07T00:00:00.000Z',
  ])('reads %s', async (text) => {
    const options = { locale: 'de-DE', timeZone: 'America/New_York' };
    expect((await parseColumn('events', 'Date', [text], options)).rows).toMatchObject([
      { date: '2020-05-07' },
    ]);
  });

  it.each([
    [['03/04/2020', '25/04/2020'], undefined, '2020-04-03'],
    [['3/4/20', '4/25/20 3:00 PM'], undefined, '2020-03-04'],
    [['03/04/20', '25/04/21'], undefined, '2020-04-03'],
    [['03/04/2020'], 'monthFirst', '2020-03-04'],
    [['03.04.2020'], 'monthFirst', '2020-04-03'],
    [['03.04.2020', '04.25.2020'], 'monthFirst', '2020-03-04'],
    [['03/04/98'], 'dayFirst', '1998-04-03'],
    [['20/04/03'], 'yearFirst', '2020-04-03'],
  ])('reads %j with dateOrder %s from %s', async (cells, dateOrder, date) => {
    const { rows, errors } = await parseColumn('events', 'Date', cells, { dateOrder });
    expect([rows[0].date, errors]).toEqual([date, []]);
  });

  it.each([
    [['03/04/2020']],
    [['03/04/2020', '05/04/2020']],
    [['03/04/2020', '25/04/2020', '04/25/2020']],
    [['03.04.2020', '04.25.2020']],
    [['26/01/05', '26/02/17']],
  ])('asks once for the order of %j', async (cells) => {
    expect(await parseColumn('events', 'Date', cells)).toMatchObject({
      rows: [],
      errors: [{ lineNumber: 2, question: 'dateOrder' }],
    });
  });

  it.each(['25/3/69', '25/3/2569', '25/3/2026', '25 มี.ค. 2569'])(
    'reads %s in Thailand',
    async (text) => {
      const { rows } = await parseColumn('events', 'Date', [text], { locale: 'th-TH' });
      expect(rows).toMatchObject([{ date: '2026-03-25' }]);
    },
  );
});

describe('decimal separator', () => {
  it.each([
    [['1,234'], { locale: 'en-US' }, 1234],
    [['1,234'], { locale: 'de-DE' }, 1.234],
    [['1,234', '4,2'], { locale: 'en-US' }, 1.234],
    [['1.234', '4.2'], { locale: 'de-DE' }, 1.234],
    [['1.234', '1.234,50'], { locale: 'en-US' }, 1234],
    [['1,234'], { delimiter: ';', decimalSeparator: ',' }, 1.234],
  ])('reads %j with %j from %d', async (cells, options, score) => {
    expect((await parseColumn('trainingEntries', 'Score', cells, options)).rows[0].score).toBe(
      score,
    );
  });

  it('takes evidence from another column', async () => {
    expect(
      (await parseRecords('trainingEntries', [{ Score: '1,234', Cost: '9,50' }])).rows[0].score,
    ).toBe(1.234);
  });

  it.each([
    [['1,234', '4,2', '4.2'], {}],
    [['1,234'], { delimiter: ';' }],
    [['1.234'], { delimiter: ',', locale: 'de-DE' }],
  ])('asks about %j with %j', async (cells, options) => {
    expect((await parseColumn('trainingEntries', 'Score', cells, options)).errors).toMatchObject([
      { question: 'decimalSeparator' },
    ]);
  });
});
