import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import { createRecords, updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import {
  createSinglePetBuilder,
  dropRequest,
  dropResponse,
  repeatRequest,
  runBeforeRequest,
  syncInOrder,
  useSyncServer,
} from './use-sync-server';

const { server, addDevice, startSyncedPair } = await useSyncServer();
const { rows, pet, addEvent } = createSinglePetBuilder();
const events = [addEvent(), addEvent()];

const START_MS = Date.parse('2027-01-07T09:00Z');
/** Each clock is within this distance of the true time, which advances a minute per step. */
const MAX_CLOCK_OFFSET_MS = 3 * MS_PER_MINUTE;
const EDITED_FIELDS = { pets: ['notes', 'sortIndex'], events: ['details', 'cost'] };
const FAULT_HANDLERS = { dropRequest, dropResponse, repeatRequest };

const stepArbitrary = fc.record({
  kind: fc.oneof(
    { weight: 7, arbitrary: fc.constantFrom('edit', 'sync') },
    { weight: 3, arbitrary: fc.constantFrom('create', 'toggleDeleted', 'restart') },
  ),
  deviceIndex: fc.nat(2),
  rowIndex: fc.nat(5),
  fieldIndex: fc.nat(1),
  request: fc.constantFrom('POST /sync/push', 'POST /sync/push', 'GET /sync/pull'),
  fault: fc.constantFrom(
    'none',
    'concurrentSync',
    'concurrentEdit',
    ...Object.keys(FAULT_HANDLERS),
  ),
});
const offsetArbitrary = fc.integer({ min: -MAX_CLOCK_OFFSET_MS, max: MAX_CLOCK_OFFSET_MS });

/** Runs `steps` and returns every field write, with the value that its device saw before it. */
async function runSteps(devices, clockOffsetsMs, steps) {
  const writes = [];
  let timeMs = START_MS;

  async function recordWrites(device, command) {
    const previousRows = device.getRowsById();
    await device.dispatch(command);
    for (const [id, row] of Object.entries(device.getRowsById())) {
      for (const field of ['deleted', ...Object.values(EDITED_FIELDS).flat()]) {
        const previousValue = previousRows[id]?.[field];
        if (row[field] === previousValue) continue;
        writes.push({ device, id, field, value: row[field], previousValue, timeMs });
      }
    }
  }

  async function runStep(step) {
    const device = devices[step.deviceIndex];
    const editableRows = Object.values(device.getRowsById()).filter((row) => !('kind' in row));
    const row = editableRows[step.rowIndex % editableRows.length];
    const table = row.id === pet.id ? 'pets' : 'events';
    const stepNumber = (timeMs - START_MS) / MS_PER_MINUTE;
    switch (step.kind) {
      case 'edit': {
        const value = step.fieldIndex === 0 ? `Text ${stepNumber}` : stepNumber;
        const changes = { [EDITED_FIELDS[table][step.fieldIndex]]: value };
        return recordWrites(device, updateRow(table, row, changes));
      }
      case 'create': {
        const record = { id: device.services.generateId(), fields: events[0] };
        return recordWrites(device, createRecords('events', [record]));
      }
      case 'toggleDeleted': {
        const isPetDelete = table === 'pets' && !row.deleted;
        const toggle = updateRow(table, row, { deleted: !row.deleted });
        return recordWrites(device, isPetDelete ? deletePet(row.id) : toggle);
      }
      case 'restart':
        return device.restart();
      case 'sync': {
        const handlers = {
          ...FAULT_HANDLERS,
          none: (sendRequest) => sendRequest(),
          concurrentSync: runBeforeRequest(devices[(step.deviceIndex + 1) % 3].sync),
          concurrentEdit: runBeforeRequest(() => runStep({ ...step, kind: 'edit' })),
        };
        const stopIntercepting = device.interceptRequests(step.request, handlers[step.fault]);
        return device.trySync().then(stopIntercepting);
      }
    }
  }

  for (const step of steps) {
    timeMs += MS_PER_MINUTE;
    devices.forEach(
      ({ services }, index) => (services.clock.epochMs = timeMs + clockOffsetsMs[index]),
    );
    await runStep(step);
  }
  return writes;
}

/** Whether `laterWrite` had seen `write`, or follows it by more than any two clocks can differ. */
function isSupersededBy(write, laterWrite) {
  // Every value is unique, except those of `deleted`.
  const wasSeen =
    laterWrite.device === write.device ||
    (write.field !== 'deleted' && laterWrite.previousValue === write.value);
  const elapsedMs = laterWrite.timeMs - write.timeMs;
  return elapsedMs > (wasSeen ? 0 : 2 * MAX_CLOCK_OFFSET_MS);
}

it('converges on three devices, and loses an edit only to a later one of the same field', async () => {
  const property = fc.asyncProperty(
    fc.tuple(offsetArbitrary, offsetArbitrary, offsetArbitrary),
    fc.array(stepArbitrary, { minLength: 40, maxLength: 80 }),
    async (clockOffsetsMs, steps) => {
      await server.resetRateLimits();
      const { user, deviceA, deviceB } = await startSyncedPair(rows);
      const devices = [deviceA, deviceB, await addDevice(user)];
      await devices[2].sync();
      const writes = await runSteps(devices, clockOffsetsMs, steps);
      await syncInOrder(...devices, ...devices);

      const changes = await user.pullAllChanges();
      const serverRows = Object.fromEntries(changes.map(({ id, row }) => [id, row]));
      for (const device of devices) {
        expect(device.getRowsById()).toEqual(serverRows);
        expect(device.getPendingCount()).toBe(0);
      }
      for (const { id, field } of writes) {
        const fieldWrites = writes.filter((write) => write.id === id && write.field === field);
        const allowedValues = fieldWrites
          .filter((write) => !fieldWrites.some((other) => isSupersededBy(write, other)))
          .map(({ value }) => value);
        expect(allowedValues, `${field} of ${id}`).toContain(serverRows[id][field]);
      }
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 15, unbiased: true, endOnFailure: true });
});
