import { MS_PER_MINUTE } from '@pet-records/domain/calendar/calendar-date';
import fc from 'fast-check';

import { deletePet } from '../../apps/mobile/src/store/pets/delete-pet';
import { restoreRecords } from '../../apps/mobile/src/store/tables/delete-records';
import { createRecords, updateRow } from '../../apps/mobile/src/store/tables/row-thunks';
import { createBackupBytes, listTableRows, restoreBytes } from '../support/backup';
import {
  deleteRecord,
  dropRequest,
  dropResponse,
  markDose,
  repeatRequest,
  runBeforeRequest,
} from './use-sync-server';

const START_MS = Date.parse('2027-01-07T09:00Z');
const EDITED_FIELDS = {
  pets: ['notes', 'sortIndex'],
  events: ['details', 'cost'],
  healthEntries: ['details', 'cost'],
  healthLogs: ['notes', 'cost'],
};
const RECORDED_FIELDS = new Set(['deleted', ...Object.values(EDITED_FIELDS).flat()]);
const FAULT_HANDLERS = { dropRequest, dropResponse, repeatRequest };

/** Mostly edits and syncs, with steps of the `rareKinds` in between. */
export function createStepsArbitrary(rareKinds) {
  const stepArbitrary = fc.record({
    kind: fc.oneof(
      { weight: 6, arbitrary: fc.constantFrom('edit', 'sync') },
      { weight: 4, arbitrary: fc.constantFrom(...rareKinds) },
    ),
    deviceIndex: fc.nat(2),
    rowIndex: fc.nat(11),
    optionIndex: fc.nat(5),
    request: fc.constantFrom('POST /sync/push', 'POST /sync/push', 'GET /sync/pull'),
    fault: fc.constantFrom(
      'none',
      'concurrentSync',
      'concurrentEdit',
      ...Object.keys(FAULT_HANDLERS),
    ),
  });
  return fc.array(stepArbitrary, { minLength: 40, maxLength: 80 });
}

export const pickItem = (items, index) => items[index % items.length];

/**
 * Runs one of `steps` a minute, and returns every field write with the value that its device saw
 * before it. `otherCommands` handles further kinds of step.
 */
export async function runSteps(devices, clockOffsetsMs, steps, otherCommands) {
  const writes = [];
  const deletions = new Map();
  const backups = new Map();
  let timeMs = START_MS;

  async function recordWrites(device, runCommand) {
    const previousRows = device.getRowsById();
    await runCommand();
    for (const [id, row] of Object.entries(device.getRowsById())) {
      for (const field of row.deleted || previousRows[id]?.deleted
        ? ['deleted']
        : RECORDED_FIELDS) {
        const previousValue = previousRows[id]?.[field];
        if (row[field] === previousValue) continue;
        writes.push({ device, id, field, value: row[field], previousValue, timeMs });
      }
    }
  }

  function runSyncStep(device, step) {
    const handlers = {
      ...FAULT_HANDLERS,
      none: (sendRequest) => sendRequest(),
      concurrentSync: runBeforeRequest(pickItem(devices, step.deviceIndex + 1).trySync),
      concurrentEdit: runBeforeRequest(() => runStep({ ...step, kind: 'edit' })),
    };
    const stopIntercepting = device.interceptRequests(step.request, handlers[step.fault]);
    return device.trySync().then(stopIntercepting);
  }

  function runStep(step) {
    const device = devices[step.deviceIndex];
    const liveRows = listTableRows(device).filter(
      ({ table, row }) => table in EDITED_FIELDS && !row.deleted,
    );
    const { table, row } = pickItem(liveRows, step.rowIndex) ?? {};
    const findRow = (name) => liveRows.find((candidate) => candidate.table === name)?.row;
    const [event, entry] = [findRow('events'), findRow('healthEntries')];
    const stepNumber = (timeMs - START_MS) / MS_PER_MINUTE;
    // Undo and a backup are used only within the account in which they were made.
    const memoryKey = step.deviceIndex + device.getState().documents.account.owner?.userId;
    const commands = {
      edit() {
        const value = pickItem([`Text ${stepNumber}`, stepNumber], step.optionIndex);
        return (
          row &&
          device.dispatch(
            updateRow(table, row, { [pickItem(EDITED_FIELDS[table], step.optionIndex)]: value }),
          )
        );
      },
      create: () =>
        event &&
        device.dispatch(
          createRecords('events', [{ id: device.services.generateId(), fields: event }]),
        ),
      markDose: () => entry && markDose(device, entry),
      async delete() {
        if (row && table !== 'pets')
          deletions.set(memoryKey, await deleteRecord(device, table, row));
      },
      deletePet: () => table === 'pets' && device.dispatch(deletePet(row.id)),
      undo() {
        const records = deletions.get(memoryKey) ?? [];
        deletions.delete(memoryKey);
        return device.dispatch(
          restoreRecords(
            records.filter((record) => device.getRow('pets', { id: record.row.petId })),
          ),
        );
      },
      backUp: async () => backups.set(memoryKey, await createBackupBytes(device)),
      restore: () => backups.has(memoryKey) && restoreBytes(device, backups.get(memoryKey)),
    };
    if (step.kind in commands) return recordWrites(device, commands[step.kind]);
    return { restart: device.restart, sync: runSyncStep, ...otherCommands }[step.kind](
      device,
      step,
    );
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
