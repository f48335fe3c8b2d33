import { toLocalDateTime } from '@pet-records/domain/calendar/time-zone';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { buildEntry, buildPet } from '../../../../../test/support/row-builders';
import { launchStore } from '../../../../../test/support/store';
import { buildTimes, launchTreatment } from '../../../../../test/support/treatment-device';
import { updateSettings } from '../settings/settings';
import { updateRow } from '../tables/row-thunks';
import { checkDoseAction } from './check-dose-action';
import { snoozeReminders } from './snooze-reminders';

const buildAmounts = (value) => ({ doseAmounts: { '08:00': value, '20:00': value } });
const INSULIN = {
  ...buildTimes('08:00', '20:00'),
  ...buildAmounts(2),
  details: 'Insulin',
  doseUnit: 'unit',
  reminderOffsetMin: 0,
};

async function listPending({ services }) {
  await vi.runAllTimersAsync();
  return [...services.notifications.pending.values()].sort(
    (first, second) => first.triggerMs - second.triggerMs,
  );
}

/** The first `count` pending notifications, each as "01T20:00 | title | body". */
async function describePending(device, count) {
  return (await listPending(device))
    .filter(({ triggerMs }) => triggerMs > device.time.nowMs)
    .slice(0, count)
    .map(({ triggerMs, title, body }) =>
      [toLocalDateTime(triggerMs, device.time.timeZone).slice(8), title, body].join(' | '),
    );
}

function updateEntry({ store, treatment }, changes) {
  return store.dispatch(updateRow('healthEntries', treatment.entry, changes));
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('text', () => {
  it('states the amount of each dose by its time of day and its step', async () => {
    const step = {
      ...INSULIN,
      kind: 'step',
      repeat: 'daily',
      effectiveFrom: '2027-01-02T00:00',
      firstDose: '2027-01-02T08:00',
      doseAmounts: { '08:00': 1.5, '20:00': 1 },
    };
    const device = await launchTreatment({ ...INSULIN, hasFollowUp: false }, { steps: [step] });
    expect(await describePending(device, 3)).toEqual([
      '01T20:00 | Miso: Insulin · 2 units | Today at 8:00 PM',
      '02T08:00 | Miso: Insulin · 1.5 units | Today at 8:00 AM',
      '02T20:00 | Miso: Insulin · 1 unit | Today at 8:00 PM',
    ]);
  });

  it('says at 20:00 that the 08:00 dose was given an hour ago, and by whom', async () => {
    const device = await launchTreatment(INSULIN);
    await device.store.dispatch(updateSettings({ caregiverName: 'Sam' }));
    await device.markDose('2027-01-01T08:00', '2027-01-01T19:00');
    expect(await describePending(device, 3)).toEqual([
      '01T20:00 | Miso: Insulin · 2 units | Check before giving. Last given 1 h ago by Sam, at 7:00 PM · Today at 8:00 PM',
      '01T20:30 | Miso: Insulin · 2 units | Check before giving. Last given 1 h ago by Sam, at 7:00 PM · Still not marked · Today at 8:00 PM',
      '02T08:00 | Miso: Insulin · 2 units | Today at 8:00 AM',
    ]);
  });

  it.each([
    [['Panacur', 'Panacur', 'Panacur'], 'Ash, Bo and Cy: Panacur', 'Today at 8:00 PM'],
    [
      ['Panacur', 'Insulin', 'Panacur'],
      '3 doses: Panacur and Insulin',
      'Today at 8:00 PM\nAsh and Cy: Panacur\nBo: Insulin',
    ],
  ])('names %j, due in one minute, in one notification', async (medicines, title, body) => {
    const rows = ['Ash', 'Bo', 'Cy'].flatMap((name, index) => {
      const pet = buildPet({ id: crypto.randomUUID(), name });
      const fields = { ...buildTimes('20:00'), details: medicines[index], reminderOffsetMin: 0 };
      return [
        { table: 'pets', row: pet },
        { table: 'healthEntries', row: buildEntry({ ...fields, petId: pet.id }) },
      ];
    });
    const [notification] = await listPending(await launchStore({ rows }));
    expect(notification).toMatchObject({ title, body, reminders: { length: 3 } });
  });
});

describe('changes of schedule', () => {
  it('reminds at 20:00 today once twice daily has become 20:00 only', async () => {
    const device = await launchTreatment({ ...INSULIN, doseAmounts: null, doseUnit: null });
    await device.markDose('2027-01-01T08:00');
    await device.changeFromNow('2027-01-01T09:00', buildTimes('20:00'));
    expect(await describePending(device, 1)).toEqual([
      '01T20:00 | Miso: Insulin | Today at 8:00 PM',
    ]);
  });

  it('does not remind at 09:00 of a moved dose that was marked as 08:00', async () => {
    const device = await launchTreatment({ reminderOffsetMin: 0 });
    await device.changeFromNow('2027-01-02T07:00', buildTimes('09:00'));
    await device.markDose('2027-01-02T08:00');
    expect(await describePending(device, 1)).toEqual([
      '03T09:00 | Miso: Medication | Today at 9:00 AM',
    ]);
  });
});

describe('follow-up and snooze', () => {
  const listTimes = async (device) =>
    (await describePending(device, 2)).map((text) => text.slice(0, 8));

  it('follows an ignored reminder once, and a marked dose never', async () => {
    const device = await launchTreatment(INSULIN);
    expect(await listTimes(device)).toEqual(['01T08:30', '01T20:00']);
    await device.markDose('2027-01-01T08:00');
    expect(await listTimes(device)).toEqual(['01T20:00', '01T20:30']);
  });

  it('keeps a snooze through a restart, in place of an earlier follow-up, until the mark', async () => {
    const device = await launchTreatment(INSULIN);
    const [{ reminders }] = await listPending(device);
    device.setTime('2027-01-01T08:01');
    await device.store.dispatch(snoozeReminders(reminders));
    expect(await listTimes(device)).toEqual(['01T08:16', '01T08:30']);

    device.setTime('2027-01-01T08:20');
    await device.store.dispatch(snoozeReminders(reminders));
    await vi.runAllTimersAsync();
    device.services.notifications.pending.clear();
    await launchStore(device.services);
    expect(await listTimes(device)).toEqual(['01T08:35', '01T20:00']);

    await device.markDose('2027-01-01T08:00', '2027-01-01T08:25');
    expect(await listTimes(device)).toEqual(['01T20:00', '01T20:30']);
    expect(await device.store.dispatch(snoozeReminders(reminders))).toBe(false);
  });
});

describe('the run-out notice', () => {
  const launchSupply = () =>
    launchTreatment({
      details: 'Apoquel',
      supplyAmount: 10,
      supplyCountedAt: '2027-01-01T12:00:00.000Z',
    });

  it('is sent 7 days before, also without dose reminders', async () => {
    expect(await describePending(await launchSupply(), 2)).toEqual([
      '04T09:00 | Miso: Apoquel | Your supply runs out in 7 days (Jan 11).',
    ]);
  });

  it('is displayed at once when a recount moves it into the past', async () => {
    const device = await launchSupply();
    await vi.runAllTimersAsync();
    const displayNotification = vi.spyOn(device.services.notifications, 'displayNotification');
    await updateEntry(device, { supplyAmount: 4 });
    expect(await listPending(device)).toEqual([]);
    expect(displayNotification.mock.calls).toMatchObject([
      [{ body: 'Your supply runs out in 4 days (Jan 5).' }],
    ]);
  });
});

it.each([
  ['at once', 'done', '01T20:02', () => {}, 'accepted'],
  ['after the next dose is due', 'done', '02T08:02', () => {}, 'overtaken'],
  [
    'and handled 6 minutes later',
    'done',
    '01T20:02',
    (device) => device.setTime('2027-01-01T20:08'),
    'interrupted',
  ],
  [
    'after the amount changed',
    'done',
    '01T20:02',
    (device) => updateEntry(device, buildAmounts(3)),
    'changed',
  ],
  [
    'after its entry was deleted',
    'done',
    '01T20:02',
    (device) => updateEntry(device, { deleted: true }),
    'removed',
  ],
  [
    'after it was given',
    'skipped',
    '01T20:02',
    (device) => device.markDose('2027-01-01T20:00'),
    'alreadyMarked',
  ],
])(
  'a button of the 20:00 dose, pressed %s as %s at %s, is checked',
  async (_, status, pressedAt, change, outcome) => {
    const device = await launchTreatment({ ...INSULIN, hasFollowUp: false });
    const [{ reminders }] = await listPending(device);
    device.setTime(`2027-01-${pressedAt}`);
    const pressedAtMs = device.time.nowMs;
    await change(device);
    expect(
      (await device.store.dispatch(checkDoseAction(reminders[0], status, pressedAtMs))).outcome,
    ).toBe(outcome);
  },
);
