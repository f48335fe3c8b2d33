import { expect, it } from 'vitest';

import {
  buildAttachment,
  buildEntry,
  buildLocalTime,
  buildLog,
  buildPet,
  buildPetRecords,
  buildPhase,
  formatter,
  lookupIndex,
} from '../../../../test/support/row-builders';
import { getDefaultItemId } from '../lookups/default-items';
import { createLookupIndex } from '../lookups/labels';
import { deriveId } from '../tables/derive-id';
import { createPhasePlan, planStep } from '../treatments/plan-change';
import { summarizeVaccinations } from './vaccination-text';
import { listVaccinations } from './vaccinations';

const TIME = buildLocalTime('2027-01-08T12:00');
const ENTERED_TODAY = { trackedFrom: '2027-01-08T09:00' };
const PAST_ONE_OFF = { repeat: 'none', ...ENTERED_TODAY };
const PUPPY_SERIES = {
  repeat: 'weekly',
  repeatInterval: 3,
  end: '2026-12-13',
  steps: [{ start: '2027-12-20T10:00', repeat: 'yearly', repeatInterval: 3, end: null }],
};

/** A yearly entry from `date`, with its logs and phases. `suspensions` map dates to phase kinds. */
function buildVaccine(
  date,
  { given = [], skipped = [], steps = [], suspensions = {}, ...fields } = {},
) {
  const typeId = getDefaultItemId('healthType', 'Vaccination');
  const entry = buildEntry({
    typeId,
    details: 'Rabies',
    repeat: 'yearly',
    start: `${date}T10:00`,
    ...fields,
  });
  return {
    entry,
    logs: [
      ...given.map((dates) => {
        const [dueDate, givenDate = dueDate] = [dates].flat();
        return buildLog(entry, `${dueDate}T10:00`, {
          completedLocalDateTime: `${givenDate}T10:00`,
        });
      }),
      ...skipped.map((dueDate) => buildLog(entry, `${dueDate}T10:00`, { status: 'skipped' })),
    ],
    phases: [
      ...steps.map((step) => planStep({ ...entry, ...step })),
      ...Object.entries(suspensions).map(([from, kind]) =>
        createPhasePlan(kind, entry, `${from}T00:00`),
      ),
    ].map((plan) => buildPhase(entry, plan)),
  };
}

function assessVaccines(vaccines, fields) {
  const records = buildPetRecords({
    healthEntries: vaccines.map(({ entry }) => entry),
    healthLogs: vaccines.flatMap(({ logs }) => logs),
    schedulePhases: vaccines.flatMap(({ phases }) => phases),
    ...fields,
  });
  return listVaccinations(records, TIME, lookupIndex);
}

const buildGiven = (date, fields) => buildVaccine(date, { given: [date], ...fields });

// Each result is the status, the last date given and the due date.
it.each([
  [
    'a dose within its interval',
    [buildGiven('2025-05-14', { repeatInterval: 3 })],
    'upToDate 2025-05-14 2028-05-14',
  ],
  ['two missed boosters', [buildGiven('2024-12-08')], 'overdue 2024-12-08 2025-12-08'],
  ['an unknown last dose', [buildVaccine('2026-06-01', ENTERED_TODAY)], 'unknown - -'],
  ['a first dose ahead', [buildVaccine('2027-02-01')], 'planned - 2027-02-01'],
  ['a first dose not marked', [buildVaccine('2026-12-01')], 'overdue - 2026-12-01'],
  [
    'a skipped single dose',
    [buildVaccine('2026-12-01', { repeat: 'none', skipped: ['2026-12-01'] })],
    'notGiven - -',
  ],
  [
    'a skipped booster',
    [buildGiven('2025-06-01', { skipped: ['2026-06-01'] })],
    'overdue 2025-06-01 2026-06-01',
  ],
  [
    'a booster skipped in advance',
    [buildGiven('2026-06-01', { skipped: ['2027-06-01'] })],
    'upToDate 2026-06-01 2027-06-01',
  ],
  [
    'a dose given months early',
    [buildVaccine('2026-06-01', { given: [['2026-06-01', '2026-01-02']] })],
    'overdue 2026-01-02 2027-01-02',
  ],
  [
    'a dose given late',
    [buildVaccine('2026-06-01', { given: [['2026-06-01', '2026-09-01']] })],
    'upToDate 2026-09-01 2027-06-01',
  ],
  [
    'a booster within a pause',
    [buildGiven('2025-06-01', { suspensions: { '2026-05-01': 'pause', '2026-07-01': 'resume' } })],
    'overdue 2025-06-01 2026-06-01',
  ],
  [
    'a stop within the interval',
    [buildGiven('2026-06-01', { suspensions: { '2026-07-01': 'stop' } })],
    'upToDate 2026-06-01 2027-06-01',
  ],
  [
    'a stop long ago',
    [buildGiven('2024-06-01', { suspensions: { '2024-07-01': 'stop' } })],
    'lapsed 2024-06-01 2025-06-01',
  ],
  ['a one-off past entry', [buildVaccine('2026-12-01', PAST_ONE_OFF)], 'given 2026-12-01 -'],
  [
    'an old one-off and a booked one',
    [buildVaccine('2019-03-01', PAST_ONE_OFF), buildVaccine('2027-01-15', { repeat: 'none' })],
    'given 2019-03-01 2027-01-15',
  ],
  [
    'an old one-off and a new schedule',
    [buildVaccine('2019-03-01', PAST_ONE_OFF), buildVaccine('2027-02-01')],
    'overdue 2019-03-01 2020-03-01',
  ],
  [
    'a recent one-off and a new schedule',
    [buildVaccine('2026-02-01', PAST_ONE_OFF), buildVaccine('2027-02-01', { details: 'rabies' })],
    'upToDate 2026-02-01 2027-02-01',
  ],
  [
    'a one-off before an unknown dose',
    [buildVaccine('2023-06-01', PAST_ONE_OFF), buildVaccine('2024-06-01', ENTERED_TODAY)],
    'unknown 2023-06-01 -',
  ],
  [
    'a one-off in place of a skipped booster',
    [
      buildGiven('2025-12-08', { skipped: ['2026-12-08'] }),
      buildVaccine('2026-12-01', PAST_ONE_OFF),
    ],
    'upToDate 2026-12-01 2027-12-01',
  ],
  [
    'a stopped entry and its successor',
    [
      buildGiven('2024-06-01', { suspensions: { '2025-05-01': 'stop' } }),
      buildGiven('2025-06-01', { repeatInterval: 3 }),
    ],
    'upToDate 2025-06-01 2028-06-01',
  ],
  [
    'an interrupted puppy series',
    [buildGiven('2026-11-01', PUPPY_SERIES)],
    'overdue 2026-11-01 2026-11-22',
  ],
  [
    'a puppy series that ran late',
    [
      buildVaccine('2026-11-01', {
        ...PUPPY_SERIES,
        given: ['2026-11-01', ['2026-11-22', '2026-12-15']],
      }),
    ],
    'overdue 2026-12-15 2026-12-13',
  ],
  [
    'a complete puppy series',
    [
      buildVaccine('2026-11-01', {
        ...PUPPY_SERIES,
        given: ['2026-11-01', '2026-11-22', '2026-12-13'],
      }),
    ],
    'upToDate 2026-12-13 2027-12-20',
  ],
  [
    'a past one-off with a planned step',
    [buildVaccine('2026-03-01', { ...PAST_ONE_OFF, steps: [{ start: '2029-03-01T10:00' }] })],
    'upToDate 2026-03-01 2029-03-01',
  ],
])('assesses %s', (_name, vaccines, expectedResult) => {
  const results = assessVaccines(vaccines).map(
    ({ status, givenDates, dueDate }) => `${status} ${givenDates[0] ?? '-'} ${dueDate ?? '-'}`,
  );
  expect(results).toEqual([expectedResult]);
});

it('does not extend a dose while its pet is archived', () => {
  const pet = buildPet({ archivedOn: '2026-01-01' });
  expect(assessVaccines([buildGiven('2025-06-01')], { pet })).toMatchObject([
    { status: 'lapsed', dueDate: '2026-06-01' },
  ]);
});

it.each([
  ['Vaccines', 1],
  ['Impfung', 1],
  ['予防接種', 1],
  ['Vaccine reaction', 0],
  ['Réaction au vaccin', 0],
])('lists an entry of the added type "%s" %i times', (label, expectedCount) => {
  const typeId = deriveId(label);
  const index = createLookupIndex(
    [{ id: typeId, kind: 'healthType', label }],
    formatter.formatMessage,
  );
  const records = buildPetRecords({
    healthEntries: [buildVaccine('2027-02-01', { typeId }).entry],
  });
  expect(listVaccinations(records, TIME, index)).toHaveLength(expectedCount);
});

it('keeps entries without a name apart', () => {
  const vaccines = ['2025-06-01', '2026-12-01'].map((date) => buildGiven(date, { details: null }));
  expect(assessVaccines(vaccines).map(({ status }) => status)).toEqual(['overdue', 'upToDate']);
});

it('collects the certificates of all entries and doses of a vaccine, newest first', () => {
  const vaccines = [buildVaccine('2025-06-01', PAST_ONE_OFF), buildGiven('2026-06-01')];
  const attachments = [
    buildAttachment({ recordId: vaccines[0].entry.id, date: '2025-06-01' }),
    buildAttachment({ recordId: vaccines[1].logs[0].id, date: '2026-06-01' }),
    buildAttachment(),
  ];
  expect(assessVaccines(vaccines, { attachments })[0].certificates).toEqual([
    attachments[1],
    attachments[0],
  ]);
});

it('summarizes the most pressing fact', () => {
  const vaccines = [
    buildGiven('2025-12-08', { details: 'FVRCP' }),
    buildVaccine('2026-06-01', { details: 'FeLV', ...ENTERED_TODAY }),
    buildGiven('2026-05-14'),
  ];
  const summaries = [0, 1, 2].map((index) =>
    summarizeVaccinations(assessVaccines(vaccines.slice(index)), TIME.today, formatter),
  );
  expect(summaries).toEqual([
    'FVRCP overdue since Dec 8, 2026',
    'Last dose not recorded: FeLV',
    'Rabies due May 14',
  ]);
});
