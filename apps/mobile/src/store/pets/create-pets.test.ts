import { expect, it } from 'vitest';

import { createHouseholdBuilder } from '../../../../../dev/sample-data/household-builder';
import { launchStore } from '../../../../../test/support/store';
import { documentsChanged } from '../documents-slice';
import { updateRow } from '../tables/row-thunks';
import { createPet, PetLimitError } from './create-pets';
import { deletePet } from './delete-pet';
import { selectPet, selectPets } from './pet-selectors';

async function launchWithPets(petCount, petFields) {
  const { rows, addPet } = createHouseholdBuilder();
  const pets = Array.from({ length: petCount }, (_, index) =>
    addPet(`Pet ${index}`, 'Cat', petFields),
  );
  const { store, services } = await launchStore({ rows });
  const fields = { name: 'New', speciesId: pets[0].speciesId };
  return {
    store,
    pets,
    addNewPet: () => store.dispatch(createPet({ id: services.generateId(), fields })),
  };
}

it('creates only one of two concurrent pets when one slot remains', async () => {
  const { store, addNewPet } = await launchWithPets(3);
  const [, second] = await Promise.allSettled([addNewPet(), addNewPet()]);
  expect(second.reason).toBeInstanceOf(PetLimitError);
  expect(selectPets(store.getState())).toHaveLength(4);
});

it('counts archived pets, but not deleted ones', async () => {
  const { store, pets, addNewPet } = await launchWithPets(4, { archivedOn: '2026-01-01' });
  await expect(addNewPet()).rejects.toThrow(PetLimitError);
  await store.dispatch(deletePet(pets[0].id));
  await expect(addNewPet()).resolves.toBeUndefined();
});

it.each([
  ['within the paid period', { active: true, expiresAt: '2027-02-01T00:00:00.000Z' }, 6],
  ['unconfirmed for under 3 days', { active: true, expiresAt: '2027-01-04T09:00:01.000Z' }, 6],
  ['unconfirmed for 3 days', { active: true, expiresAt: '2027-01-04T09:00:00.000Z' }, 5],
  ['reported as lapsed', { active: false, expiresAt: '2027-01-07T08:00:00.000Z' }, 5],
])('applies the limit to a subscription %s', async (_description, entitlement, expectedCount) => {
  const { store, pets, addNewPet } = await launchWithPets(5);
  store.dispatch(documentsChanged({ entitlement }));
  await Promise.allSettled([addNewPet()]);
  expect(selectPets(store.getState())).toHaveLength(expectedCount);
  await store.dispatch(updateRow('pets', pets[4], { name: 'Renamed' }));
  expect(selectPet(store.getState(), pets[4].id).name).toBe('Renamed');
});
