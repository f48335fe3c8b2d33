import { describe, expect, it } from 'vitest';

import {
  buildAppointment,
  buildEntry,
  buildEntryRecords,
  buildLocalTime,
  buildLog,
  buildPet,
  buildPetRecords,
  formatter,
  lookupIndex,
} from '../../../../test/support/row-builders';
import { deriveId } from '../tables/derive-id';
import { describeUrgentItem, findMostUrgentItem } from './due-items';
import { arrangeSections } from './sections';
import { listUpcoming } from './upcoming';
import { listZoneChangeGaps } from './zone-change';

const insulin = buildEntry({ details: 'Insulin', additionalTimes: ['20:00'] });
const fleaTreatment = buildEntry({
  details: 'Fleas',
  start: '2026-10-11T09:00',
  repeat: 'weekly',
  repeatInterval: 12,
});
const records = buildPetRecords({
  healthEntries: [insulin, fleaTreatment],
  healthLogs: [
    buildLog(insulin, '2027-01-07T08:00'),
    buildLog(insulin, '2027-01-09T08:00', { status: 'skipped' }),
  ],
  appointments: [buildAppointment({ details: 'Vet' })],
});

function describeDose({ phase, start, state }) {
  return `${phase.prescription.details} ${start.slice(5)} ${state}`;
}

function describeItem(item) {
  return (
    item.doses?.map(describeDose).join(' + ') ??
    `${item.appointment?.details ?? 'Supply'} ${item.start.slice(5)}`
  );
}

function summarizeSections(pets, now) {
  const time = buildLocalTime(now);
  const sections = Object.entries(arrangeSections(listUpcoming([pets].flat(), time), time.today));
  return {
    items: Object.fromEntries(sections.map(([name, { items }]) => [name, items.map(describeItem)])),
    folded: Object.fromEntries(
      sections.map(([name, { foldedDoses }]) => [name, foldedDoses.map(describeDose)]),
    ),
  };
}

const NOTHING = { overdue: [], today: [], tomorrow: [], later: [] };

describe('the sections of Upcoming', () => {
  it('fold today’s marked doses and the daily doses through day 30', () => {
    const { items, folded } = summarizeSections(records);
    expect(items).toEqual({
      overdue: ['Fleas 01-03T09:00 overdue'],
      today: ['Insulin 01-07T20:00 upcoming'],
      tomorrow: ['Vet 01-08T15:00'],
      later: ['Insulin 01-09T08:00 skipped'],
    });
    expect(folded.today).toEqual(['Insulin 01-07T08:00 done']);
    expect(folded.tomorrow).toEqual([
      'Insulin 01-08T08:00 upcoming',
      'Insulin 01-08T20:00 upcoming',
    ]);
    expect(folded.later.at(-1)).toBe('Insulin 02-06T20:00 upcoming');
  });

  it('list a dose missed today only as overdue, and count the earlier ones of 7 days', () => {
    const petRecords = buildEntryRecords({
      ...insulin,
      start: '2026-12-01T08:00',
      recurrenceStart: null,
    });
    expect(summarizeSections(petRecords).items).toMatchObject({
      overdue: ['Insulin 01-07T08:00 overdue'],
      today: ['Insulin 01-07T20:00 upcoming'],
    });
    expect(listUpcoming([petRecords], buildLocalTime()).unmarkedDoses).toHaveLength(14);
  });

  it('list a late dose under the day on which it was given', () => {
    const log = buildLog(fleaTreatment, '2027-01-03T09:00', {
      completedLocalDateTime: '2027-01-07T10:00',
    });
    const petRecords = buildPetRecords({ healthEntries: [fleaTreatment], healthLogs: [log] });
    expect(summarizeSections(petRecords).folded.today).toEqual(['Fleas 01-03T09:00 done']);
    expect(summarizeSections(petRecords, '2027-01-08T00:00')).toEqual({
      items: NOTHING,
      folded: NOTHING,
    });
  });

  it('do not fold a dose that two caregivers have given', () => {
    const healthLogs = ['Ana', 'Ben'].map((caregiverName) =>
      buildLog(insulin, '2027-01-07T08:00', { id: deriveId('log', caregiverName), caregiverName }),
    );
    const { items } = summarizeSections(buildPetRecords({ healthEntries: [insulin], healthLogs }));
    expect(items.today).toEqual(['Insulin 01-07T08:00 done', 'Insulin 01-07T20:00 upcoming']);
  });

  it('end a weekly entry on its end date', () => {
    const entry = buildEntry({ start: '2027-01-07T20:00', repeat: 'weekly', end: '2027-01-28' });
    const { doses } = listUpcoming([buildEntryRecords(entry)], buildLocalTime());
    expect(doses.map(({ start }) => start.slice(8, 10))).toEqual(['07', '14', '21', '28']);
  });

  it('move the range of appointments with the date', () => {
    const starts = ['2027-01-06T23:59', '2027-01-07T00:00', '2027-02-06T23:59', '2027-02-07T00:00'];
    const petRecords = buildPetRecords({
      appointments: starts.map((start) => buildAppointment({ start, details: 'Vet' })),
    });
    expect(summarizeSections(petRecords).items).toEqual({
      ...NOTHING,
      today: ['Vet 01-07T00:00'],
      later: ['Vet 02-06T23:59'],
    });
    expect(summarizeSections(petRecords, '2027-01-08T00:00').items).toEqual({
      ...NOTHING,
      later: ['Vet 02-06T23:59', 'Vet 02-07T00:00'],
    });
  });

  it('group one dose for several pets, unless its amount differs or a pet has it twice', () => {
    const pets = [[1], [1, 1], [2]].map((amounts, index) => {
      const pet = buildPet({ id: deriveId('kitten', String(index)) });
      const healthEntries = amounts.map((amount) =>
        buildEntry({
          petId: pet.id,
          details: 'Wormer',
          start: '2027-01-07T21:00',
          repeat: 'none',
          doseAmounts: { '21:00': amount },
        }),
      );
      return buildPetRecords({ pet, healthEntries });
    });
    pets[0].healthLogs = [buildLog(pets[0].healthEntries[0], '2027-01-07T21:00')];
    expect(summarizeSections(pets).items.today).toEqual([
      'Wormer 01-07T21:00 done + Wormer 01-07T21:00 upcoming',
      'Wormer 01-07T21:00 upcoming',
      'Wormer 01-07T21:00 upcoming',
    ]);
  });

  it('name the day on which a supply runs out', () => {
    const entry = { ...insulin, supplyAmount: 10, supplyCountedAt: '2027-01-07T06:00:00.000Z' };
    expect(summarizeSections(buildEntryRecords(entry)).items.later).toEqual(['Supply 01-12T00:00']);
  });

  it('omit an archived pet', () => {
    const archivedRecords = { ...records, pet: buildPet({ archivedOn: '2027-01-01' }) };
    expect(summarizeSections(archivedRecords)).toEqual({ items: NOTHING, folded: NOTHING });
    expect(findMostUrgentItem(archivedRecords, buildLocalTime())).toBeNull();
  });
});

describe('findMostUrgentItem', () => {
  const time = buildLocalTime();

  it.each([
    [records, { title: 'Fleas', timing: 'overdue', urgency: 'overdue' }],
    [
      buildPetRecords({
        healthEntries: [
          buildEntry({ details: 'Insulin' }),
          buildEntry({ details: 'Fleas', repeat: 'monthly' }),
        ],
      }),
      { title: 'Fleas', timing: 'and 1 more overdue', urgency: 'overdue' },
    ],
    [
      { ...records, healthEntries: [] },
      { title: 'Vet', timing: 'tomorrow, 3:00 PM', urgency: 'soon' },
    ],
    [
      buildEntryRecords(buildEntry({ start: '2027-01-19T09:00' })),
      { title: 'Medication', timing: 'in 12 days', urgency: 'later' },
    ],
  ])('ranks and describes case %#', (petRecords, expectedText) => {
    expect(
      describeUrgentItem(findMostUrgentItem(petRecords, time), time.today, lookupIndex, formatter),
    ).toEqual(expectedText);
  });

  it('ignores an item beyond 30 days', () => {
    expect(
      findMostUrgentItem(buildEntryRecords(buildEntry({ start: '2027-05-14T09:00' })), time),
    ).toBeNull();
  });
});

it('gives the gap after the last dose for staying in New York and for moving to Berlin', () => {
  const entry = buildEntry({ start: '2027-01-01T07:00', additionalTimes: ['19:00'] });
  const log = buildLog(entry, '2027-01-07T19:00', {
    completedLocalDateTime: '2027-01-07T19:02',
    completedAt: '2027-01-08T00:02:00.000Z',
  });
  const pets = [buildPetRecords({ healthEntries: [entry], healthLogs: [log] })];
  expect(
    listZoneChangeGaps(
      pets,
      buildLocalTime('2027-01-08T01:02', 'America/New_York'),
      'Europe/Berlin',
    ),
  ).toMatchObject([{ stayingMinutes: 12 * 60 - 2, movingMinutes: 6 * 60 }]);
});
