import { getUpcomingRange } from '@pet-records/domain/upcoming/due-items';
import { expect } from 'vitest';

import { selectUpcomingSections } from '../../apps/mobile/src/features/upcoming/upcoming-selectors';

const isPending = ({ state }) => state === 'upcoming' || state === 'overdue';
const listStarts = (doses) => doses.map(({ start }) => start).sort();

function expectUpcomingToAgree({ store }, pendingDoses) {
  const sections = Object.values(selectUpcomingSections(store.getState()).sections);
  const listedDoses = sections.flatMap(({ items, foldedDoses }) => [
    ...items.flatMap((item) => item.doses),
    ...foldedDoses,
  ]);
  expect(listStarts(listedDoses.filter(isPending))).toEqual(listStarts(pendingDoses));
}

/** Checks each view of the treatment of a `launchTreatment` device against its doses. */
export async function expectViewsToAgree(device) {
  const pendingDoses = device
    .listDoses(undefined, getUpcomingRange(device.time.today).endDate)
    .filter((dose) => isPending(dose) && device.treatment.pet.archivedOn === null);
  expectUpcomingToAgree(device, pendingDoses);
}
