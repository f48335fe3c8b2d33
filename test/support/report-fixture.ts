import { UNBOUNDED_RANGE } from '@pet-records/domain/calendar/calendar-date';
import { createReport } from '@pet-records/domain/reports/create-report';
import { DOSE_SYMBOLS } from '@pet-records/domain/reports/dose-symbols';
import { choosePaper } from '@pet-records/domain/reports/layout/paper';
import { normalizePrescription } from '@pet-records/domain/treatments/prescriptions';
import { runToCompletion } from '@pet-records/domain/utilities/incremental-task';

import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { buildHousehold } from './household-rows';
import { buildLocalTime } from './row-builders';
import { createTestFormatter } from './test-formatter';

export const time = buildLocalTime('2027-01-07T09:00', 'UTC');
export const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

const formatter = createTestFormatter({
  locale: 'en-GB',
  clock: '24h',
  currency: '£',
  weightUnit: 'lb',
});
const SYMBOL_TEXTS = { emptyBox: '[ ]', checkedBox: '[x]', cross: '✕', dash: '–' };

function formatCell(cell) {
  if (typeof cell === 'string') return cell.replace(/\s/g, ' ').trim();
  return cell.barFraction ?? SYMBOL_TEXTS[DOSE_SYMBOLS[cell.doseState]];
}

/** The rows of each table and the lines of each note as text, by heading and across page breaks. */
export function readBlocks(blocks) {
  const linesByHeading = {};
  for (const { heading, rows, text } of blocks) {
    const lines = rows?.map(({ cells }) => cells.map(formatCell).join('|')) ?? text?.split('\n');
    if (lines)
      (linesByHeading[formatCell(heading).replace(' (continued)', '')] ??= []).push(...lines);
  }
  return linesByHeading;
}

export function createReportTask(section, { pets, lookupIndex }, options) {
  const defaults = {
    lookupIndex,
    formatter,
    time,
    range: UNBOUNDED_RANGE,
    paper: choosePaper('en-US'),
  };
  return createReport(section, pets, { ...defaults, ...options });
}

/** Records go to the pet that was added last, at first Miso, and reports are about that pet. */
export function createReportFixture() {
  const builder = createHouseholdBuilder();
  builder.addPet('Miso', 'Cat');
  const addRecord = (table, fields) =>
    builder.addRow(table, {
      petId: builder.rows.findLast((item) => item.table === 'pets').row.id,
      ...fields,
    });
  const addEntry = (details, start, { type = 'Medication', ...fields } = {}) =>
    addRecord('healthEntries', {
      details,
      start,
      repeat: 'none',
      typeId: builder.getLookupId('healthType', type),
      ...fields,
    });

  function createTask(section, { petCount = 1, ...options } = {}) {
    const household = buildHousehold(builder.rows);
    return createReportTask(
      section,
      { ...household, pets: household.pets.slice(-petCount) },
      options,
    );
  }
  const buildReport = (section, options) => runToCompletion(createTask(section, options));

  return {
    builder,
    addRecord,
    addEntry,
    addEvent: (date, cost, fields) =>
      addRecord('events', {
        date,
        cost,
        typeId: builder.getLookupId('eventType', 'Food'),
        ...fields,
      }),
    addInsulin: (start, fields) =>
      addEntry('Insulin', start, {
        repeat: 'daily',
        additionalTimes: ['20:00'],
        doseUnit: 'unit',
        doseAmounts: { '08:00': 2, '20:00': 2 },
        ...fields,
      }),
    addPhase: (entry, effectiveFrom, fields) =>
      addRecord('schedulePhases', {
        ...normalizePrescription(entry),
        healthEntryId: entry.id,
        kind: 'change',
        effectiveFrom,
        firstDose: effectiveFrom,
        ...fields,
      }),
    addObservation: (type, start, fields) =>
      addRecord('observations', {
        typeId: builder.getLookupId('observationType', type),
        start,
        ...fields,
      }),
    createTask,
    buildReport,
    readTables: (section, options) => readBlocks(buildReport(section, options).pages.flat()),
  };
}
