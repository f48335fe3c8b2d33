import { UNBOUNDED_RANGE } from '@pet-records/domain/calendar/calendar-date';
import { toEpochMs } from '@pet-records/domain/calendar/time-zone';
import { getDoseAmount, listDoses } from '@pet-records/domain/treatments/doses';
import { findPrescribedPhase } from '@pet-records/domain/treatments/treatment-status';

import { refreshEnvironment } from '../../apps/mobile/src/store/environment/track-environment';
import { selectTimeZone } from '../../apps/mobile/src/store/household/household-settings';
import { selectLocalTime } from '../../apps/mobile/src/store/household/household-time';
import { markDoses } from '../../apps/mobile/src/store/treatments/mark-doses';
import { editTreatment } from '../../apps/mobile/src/store/treatments/save-treatment';
import {
  getTreatmentReference,
  selectTreatment,
} from '../../apps/mobile/src/store/treatments/treatment-selectors';
import { createFakeClock } from '../../dev/fakes/fake-device';
import { buildEntry, buildPet, buildPhase } from './row-builders';
import { launchStore } from './store';

/** The fields of a schedule with these times of day, from January 1. */
export function buildTimes(firstTime, ...additionalTimes) {
  return { start: `2027-01-01T${firstTime}`, additionalTimes };
}

/** The command that a form dispatches for `changes` to `phase`, by default the prescribed one. */
export function buildEditCommand(
  treatment,
  time,
  changes,
  { scope = 'fromNow', phase = findPrescribedPhase(treatment, time), firstDose = null } = {},
) {
  const original = phase.prescription;
  const edit = {
    scope,
    phaseId: phase.id,
    original,
    edited: { ...original, ...changes },
    firstDose,
  };
  return editTreatment(getTreatmentReference(treatment), edit);
}

/** A store with one pet and one treatment, whose clock stands at the treatment's start. */
export async function launchTreatment(
  fields = {},
  { steps = [], timeZone = 'America/New_York' } = {},
) {
  const entry = buildEntry({ trackedFrom: fields.start ?? '2027-01-01T08:00', ...fields });
  const reference = { petId: entry.petId, healthEntryId: entry.id };
  const clock = createFakeClock(undefined, timeZone);
  clock.epochMs = toEpochMs(entry.trackedFrom ?? entry.start, timeZone);
  const { store, services } = await launchStore({
    clock,
    rows: [
      { table: 'pets', row: buildPet() },
      { table: 'healthEntries', row: entry },
      ...steps.map((plan) => ({ table: 'schedulePhases', row: buildPhase(entry, plan) })),
    ],
  });

  const device = {
    store,
    services,
    reference,
    get treatment() {
      return selectTreatment(store.getState(), reference);
    },
    get time() {
      return selectLocalTime(store.getState());
    },
    setTime(dateTime) {
      clock.epochMs = toEpochMs(dateTime, selectTimeZone(store.getState()));
      store.dispatch(refreshEnvironment());
    },
    /** Marks the dose when the clock shows `markedAt`. */
    async markDose(occurrenceStart, markedAt = occurrenceStart, statement = {}) {
      device.setTime(markedAt);
      const [log] = await store.dispatch(
        markDoses([{ ...reference, occurrenceStart, status: 'done', ...statement }]),
      );
      return log;
    },
    changeFromNow(dateTime, changes) {
      device.setTime(dateTime);
      return store.dispatch(buildEditCommand(device.treatment, device.time, changes));
    },
    listDoses: (startDate = UNBOUNDED_RANGE.startDate, endDate = device.time.today) =>
      listDoses(device.treatment, { startDate, endDate }, device.time),
    /** Each dose as "01-08T20:00 upcoming", followed by its amount if it has one. */
    describeDoses: (...range) =>
      device
        .listDoses(...range)
        .map((dose) =>
          `${dose.start.slice(5)} ${dose.state} ${getDoseAmount(dose)?.value ?? ''}`.trim(),
        ),
  };
  return device;
}
