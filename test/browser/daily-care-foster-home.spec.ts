import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import {
  chooseOption,
  fillFields,
  getVisibleText,
  openApp,
  pressControl,
  saveEditor,
} from './support/app-driver';
import { expect, test } from './support/fixtures';
import { expectCardOrder } from './support/pet-list-driver';

const LITTER_NAMES = ['Acorn', 'Bramble', 'Chloé', 'Dandelion', 'Ember', 'Fern'];

function buildFosterHome() {
  const { rows, addPet, getLookupId } = createHouseholdBuilder();
  const names = [
    ...Array.from({ length: 34 }, (_, index) => `Resident ${index + 1}`),
    ...LITTER_NAMES,
  ];
  names.forEach((name, index) => {
    const isKitten = LITTER_NAMES.includes(name);
    addPet(name, isKitten || index % 2 ? 'Cat' : 'Dog', {
      birthDate: isKitten ? '2026-11-19' : null,
      groupId: getLookupId('group', isKitten ? 'Willow’s litter' : `Room ${(index % 4) + 1}`),
      microchip: `985 141 000 ${400 + index} ${700 + index}`,
    });
  });
  return rows;
}

async function archiveOpenPet(page) {
  await pressControl(page, 'Edit pet');
  await pressControl(page, 'Archive');
  await pressControl(page, 'Move to archive');
}

test('daily care: a foster home with 40 animals worms a litter, finds a microchip and archives two', async ({
  page,
}) => {
  await openApp(page, { rows: buildFosterHome() });
  await pressControl(page, 'Willow’s litter', 'radio');
  await expectCardOrder(page, LITTER_NAMES);

  await pressControl(page, /^Acorn/);
  await pressControl(page, 'Health', 'tab');
  await pressControl(page, 'Add health entry');
  await pressControl(page, /^For: /);
  await pressControl(page, 'Willow’s litter', 'checkbox');
  await pressControl(page, 'Choose 6 pets');
  await chooseOption(page, 'Type', 'Parasite control');
  await fillFields(page, { Details: 'Worming', Time: '18:00' });
  await saveEditor(page);
  await pressControl(page, 'Back');
  await expect(page.getByRole('button', { name: 'Worming today, 6:00 PM' })).toHaveCount(6);

  await pressControl(page, 'Search');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('43673');
  await expect(getVisibleText(page, /^1 result$/)).toBeVisible();
  await pressControl(page, /^Chloé.*Microchip 985 141 000 436 736/);
  await archiveOpenPet(page);
  await pressControl(page, /^Fern/);
  await archiveOpenPet(page);
  await expectCardOrder(page, ['Acorn', 'Bramble', 'Dandelion', 'Ember']);

  await pressControl(page, 'Archive (2)');
  await pressControl(page, /^Chloé/);
  await expect(getVisibleText(page, /^In your archive since Jan 7, 2027/)).toBeVisible();
  await pressControl(page, 'Health', 'tab');
  await expect(page.getByRole('button', { name: /^Worming/ })).toBeVisible();
  await page.goto('/upcoming');
  await expect(page.getByRole('button', { name: /^Done: Worming · 4 pets/ })).toBeVisible();
});
