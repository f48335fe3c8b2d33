import { expect, it, vi } from 'vitest';

import { checkDoseAction } from '../../apps/mobile/src/store/reminders/check-dose-action';
import { markDoses } from '../../apps/mobile/src/store/treatments/mark-doses';
import { createSinglePetBuilder, useSyncServer } from './use-sync-server';

const { startSyncedPair } = await useSyncServer();
const { rows, pet, addDailyEntry } = createSinglePetBuilder();
const entry = addDailyEntry();
const identifier = `${entry.id}@${entry.start}`;

/** Resolves to a device that has scheduled the first dose, and has not pulled its log. */
async function markOnOtherDevice() {
  const { deviceA, deviceB } = await startSyncedPair(rows);
  const { pending } = deviceB.services.notifications;
  await vi.waitFor(() => expect(pending.has(`${identifier}/followUp`)).toBe(true));
  const mark = { petId: pet.id, healthEntryId: entry.id, occurrenceStart: entry.start };
  await deviceA.dispatch(markDoses([{ ...mark, status: 'done' }]));
  await deviceA.sync();
  return deviceB;
}

it('pulls before the background task plans', async () => {
  const { notifications } = (await markOnOtherDevice()).services;
  await notifications.runBackgroundTask();
  expect([...notifications.pending.keys()].filter((key) => key.startsWith(identifier))).toEqual([]);
});

it('pulls before a notification’s button marks a dose', async () => {
  const { services, dispatch } = await markOnOtherDevice();
  const [data] = services.notifications.pending.get(identifier).reminders;
  const { outcome } = await dispatch(checkDoseAction(data, 'skipped', services.clock.epochMs));
  expect(outcome).toBe('alreadyMarked');
});
