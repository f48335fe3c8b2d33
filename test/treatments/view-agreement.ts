import { addDays } from '@pet-records/domain/calendar/calendar-date';
import { toEpochMs } from '@pet-records/domain/calendar/time-zone';
import { planReminders } from '@pet-records/domain/reminders/plan-reminders';
import { DOSE_SYMBOLS } from '@pet-records/domain/reports/dose-symbols';
import { getDoseAmount } from '@pet-records/domain/treatments/doses';
import { getUpcomingRange } from '@pet-records/domain/upcoming/due-items';
import { expect } from 'vitest';

import { buildReport } from '../../apps/mobile/src/features/reports/build-report';
import { selectUpcomingSections } from '../../apps/mobile/src/features/upcoming/upcoming-selectors';
import { selectLookupIndex } from '../../apps/mobile/src/store/lookups/lookup-selectors';
import { selectAllPetRecords } from '../../apps/mobile/src/store/pets/pet-selectors';
import { selectFormatter } from '../../apps/mobile/src/store/settings/settings';
import { expandEvents, exportCalendarText } from '../support/calendar-file';
import { readBlocks } from '../support/report-fixture';

const STATE_TEXTS = {
  done: 'Done',
  skipped: 'Skipped',
  overdue: 'Overdue',
  unmarked: 'Not marked',
};

const isPending = ({ state }) => state === 'upcoming' || state === 'overdue';
const listStarts = (doses) => doses.map(({ start }) => start).sort();
const parseAmount = (text) => Number(/(\d+)\sunit/.exec(text)[1]);

/** A skipped dose whose occurrence an edit has removed has no amount. */
function formatAmountPattern(dose) {
  const amount = getDoseAmount(dose);
  return amount ? ` · ${amount.value} units?` : '';
}

function expectUpcomingToAgree({ store }, pendingDoses) {
  const sections = Object.values(selectUpcomingSections(store.getState()).sections);
  const listedDoses = sections.flatMap(({ items, foldedDoses }) => [
    ...items.flatMap((item) => item.doses),
    ...foldedDoses,
  ]);
  expect(listStarts(listedDoses.filter(isPending))).toEqual(listStarts(pendingDoses));
}

function expectRemindersToAgree({ store, time }, futureDoses, { endDate }) {
  const state = store.getState();
  const plan = planReminders(selectAllPetRecords(state), {
    ...time,
    deviceTimeZone: time.timeZone,
    lookupIndex: selectLookupIndex(state),
    formatter: selectFormatter(state),
    capacity: 120,
    snoozes: [],
  });
  const triggers = plan.flatMap(({ reminders, triggerMs, title, body }) =>
    reminders
      .filter(
        ({ kind, occurrenceStart }) => kind === 'initial' && occurrenceStart < addDays(endDate, 1),
      )
      .map(({ occurrenceStart }) => [occurrenceStart, triggerMs, parseAmount(`${title} ${body}`)]),
  );
  expect(triggers).toEqual(futureDoses);
}

async function expectCalendarToAgree({ store, services, time }, futureDoses, { endDate }) {
  const alarms = expandEvents(await exportCalendarText({ store, services }), endDate)
    .filter(({ start, hasAlarm }) => hasAlarm && start > time.now)
    .map(({ start, epochMs, summary }) => [start, epochMs, parseAmount(summary)]);
  expect(alarms).toEqual(futureDoses);
}

async function listReportBlocks({ store, reference }, request) {
  const report = await store.dispatch(
    buildReport({ petIds: [reference.petId], period: 'allTime', ...request }),
  );
  return report.pages.flat();
}

async function expectHealthReportToAgree(device) {
  const { formatDateTime } = selectFormatter(device.store.getState());
  const doses = device
    .listDoses(undefined, addDays(device.time.today, 200))
    .filter(({ state }) => state in STATE_TEXTS);
  const tables = readBlocks(
    await listReportBlocks(device, { section: 'health', listsDoses: true }),
  );
  expect((tables['Dose history'] ?? []).reverse()).toEqual(
    doses.map((dose) =>
      expect.stringMatching(
        `^Insulin${formatAmountPattern(dose)}\\|${formatDateTime(dose.start)}[^|]*\\|${STATE_TEXTS[dose.state]}`,
      ),
    ),
  );

  const sumCounts = (pattern) =>
    [...String(tables['Treatment history']).matchAll(pattern)].reduce(
      (sum, [, count]) => sum + Number(count),
      0,
    );
  const countStates = (...states) =>
    doses.filter(({ state, isScheduled }) => isScheduled && states.includes(state)).length;
  expect(sumCounts(/(\d+) of \d+ dose/g)).toBe(countStates('done'));
  expect(sumCounts(/(\d+) not marked/g)).toBe(countStates('overdue', 'unmarked'));
}

async function expectSitterSheetToAgree(device, pendingDoses, range) {
  const { formatDateTime } = selectFormatter(device.store.getState());
  const blocks = await listReportBlocks(device, { section: 'sitterSheet', ...range });
  const emptyBoxes = blocks
    .flatMap(({ rows = [] }) => rows)
    .flatMap(({ cells }) =>
      cells
        .filter(({ doseState }) => DOSE_SYMBOLS[doseState] === 'emptyBox')
        .map(
          ({ label }) => `${label.replace(/\s/g, ' ').split(' · ')[0]} ${parseAmount(cells[0])}`,
        ),
    );
  const expectedBoxes = pendingDoses
    .filter(({ start }) => start >= range.startDate)
    .map((dose) => `${formatDateTime(dose.start)} ${getDoseAmount(dose).value}`);
  expect(emptyBoxes.sort()).toEqual(expectedBoxes.sort());
  expect(blocks.some(({ heading }) => heading?.startsWith('Overdue'))).toBe(
    pendingDoses.some(({ state }) => state === 'overdue'),
  );
}

/** Checks each view of the treatment of a `launchTreatment` device, dosed in units, against its doses. */
export async function expectViewsToAgree(device) {
  const { now, today, timeZone } = device.time;
  const range = getUpcomingRange(today);
  const pendingDoses = device
    .listDoses(undefined, range.endDate)
    .filter((dose) => isPending(dose) && device.treatment.pet.archivedOn === null);
  const futureDoses = pendingDoses
    .filter(({ start }) => start > now)
    .map((dose) => [dose.start, toEpochMs(dose.start, timeZone), getDoseAmount(dose).value]);
  expectUpcomingToAgree(device, pendingDoses);
  expectRemindersToAgree(device, futureDoses, range);
  await expectCalendarToAgree(device, futureDoses, range);
  await expectHealthReportToAgree(device);
  await expectSitterSheetToAgree(device, pendingDoses, range);
}
