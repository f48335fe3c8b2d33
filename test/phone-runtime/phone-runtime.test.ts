import { LANGUAGES } from '@pet-records/domain/messages/languages';
import { HOUSEHOLD_SETTINGS_ID } from '@pet-records/domain/tables/definitions/household-settings';
import { expect, it } from 'vitest';

import { useTestServer } from '../server/use-test-server';
import { buildSmallHousehold, indexRowContents } from '../support/backup-household';
import { loadScenarios } from './load-scenarios';

const server = await useTestServer();
const scenarios = await loadScenarios();
const { rows, photoFiles } = buildSmallHousehold();

// `structuredClone` copies a result into this realm, whose classes the matchers compare.

it('restores a backup', async () => {
  const contents = structuredClone(await scenarios.transferBackup());
  const householdRow = expect.objectContaining({ currency: '$', timeZone: 'UTC' });
  expect(contents).toEqual({
    rows: {
      ...indexRowContents(rows),
      [`householdSettings/${HOUSEHOLD_SETTINGS_ID}`]: householdRow,
    },
    photoFiles,
  });
});

it('names the damage in a backup', async () => {
  await expect(scenarios.transferBackup((bytes) => bytes.slice(0, -30))).rejects.toThrow(
    'The end of the file is missing',
  );
  await expect(scenarios.transferBackup((bytes) => bytes.fill(0, -700, -690))).rejects.toThrow(
    '“backup.json”',
  );
});

it('syncs rows and photos between two devices', async () => {
  const { email } = await server.signInSubscriber();
  const contents = structuredClone(await scenarios.syncHousehold(server, email));
  expect(contents.rows).toMatchObject(
    indexRowContents(rows.filter(({ table }) => table !== 'photos')),
  );
  expect(contents.photoFiles).toEqual(photoFiles);
});

it.each([
  ['utf8', ''],
  ['utf16le', '\uFEFF'],
  ['latin1', ''],
])('imports a CSV file in %s', async (encoding, byteOrderMark) => {
  const text = `${byteOrderMark}Name;Species;Birth date\r\nZoë;Cat;7 May 2020\r\n`;
  expect(await scenarios.parsePetsCsv(Buffer.from(text, encoding))).toMatchObject({
    rows: [{ name: 'Zoë', species: 'Cat', birthDate: '2020-05-07' }],
    errors: [],
  });
});

it('exports a workbook and imports it', async () => {
  const [exported, imported] = structuredClone(await scenarios.transferWorkbook());
  expect(imported).toHaveLength(3);
  expect(imported).toEqual(exported);
});

it('exports a CSV file and a calendar', async () => {
  const [csvText, calendarText] = await scenarios.exportFiles();
  expect(csvText).toContain('味噌 🐈');
  expect(calendarText).toContain('DTSTART;TZID=UTC:20270108T150000');
});

it('schedules reminders after a cancelled run', async () => {
  const notifications = await scenarios.launchWithReminders();
  // The appointment, the dose and its follow-up.
  await expect.poll(() => notifications.pending.size, { timeout: 30_000 }).toBe(3);
});

it.each(LANGUAGES)('selects the plural forms of %s', (language) => {
  const counts = [0, 1, 1.5, 2, 5, 22, 1_000_000];
  const pluralRules = new Intl.PluralRules(language);
  expect(scenarios.selectPluralForms(language, counts)).toEqual(
    counts.map((count) => pluralRules.select(count)),
  );
});

it.each([
  ['ar-EG', '.', ',', true],
  ['bn-BD', '.', ',', true],
  ['fa-IR', '.', ',', false],
  ['de-DE', ',', '.', true],
  ['en-US', '.', ',', false],
])(
  'derives the conventions of %s from samples in its own digits',
  (locale, decimalSeparator, groupSeparator, isDayFirst) => {
    expect(scenarios.getLocaleConventions(locale)).toMatchObject({
      decimalSeparator,
      groupSeparator,
      isDayFirst,
    });
  },
);

it.each(['th-TH', 'fa-IR', 'ar-SA'])('formats a Gregorian date in %s', (locale) => {
  expect(scenarios.formatDate(locale, '2027-01-07')).toBe('7 Jan 2027');
});
