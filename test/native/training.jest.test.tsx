import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { selectRecordsNewestFirst } from '../../apps/mobile/src/store/pets/pet-selectors';
import { createHouseholdBuilder } from '../../dev/sample-data/household-builder';
import { enterText, pressControl, renderApp } from './support/render-app';

it('validates, saves and lists a training entry, whose rating can be cleared', async () => {
  const { rows, addPet } = createHouseholdBuilder();
  const pet = addPet('Biscuit', 'Dog');
  const { store } = await renderApp({ url: `/pets/${pet.id}?tab=training`, rows });
  const listEntries = () => selectRecordsNewestFirst(store.getState(), 'trainingEntries', pet.id);
  await pressControl('Add training entry');
  const signedKeyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  expect(screen.getByLabelText('Score')).toHaveProp('keyboardType', signedKeyboardType);
  await enterText('Score', 'high');
  await pressControl('Save');
  expect(screen.getByText('Enter what you trained.')).toBeVisible();
  expect(screen.getByText('Enter a number.')).toBeVisible();

  const comments = `Good boy\n${'🐕'.repeat(100)}`;
  await enterText('Type', ' Recall ');
  await pressControl('4 stars', 'radio');
  await enterText('Score', '0');
  await enterText('Cost', '25');
  await enterText('Comments', comments);
  await pressControl('Save');
  expect(listEntries()).toMatchObject([
    { type: 'Recall', date: '2027-01-07', rating: 4, score: 0, comments, cost: 25 },
  ]);

  await pressControl(/4\/5 · Score\s0\sGood boy 🐕{71}…$/u);
  expect(screen.getByRole('radio', { name: 'Recall' })).toBeChecked();
  await pressControl('Clear Rating');
  await pressControl('Save');
  expect(listEntries()).toMatchObject([{ rating: null, score: 0 }]);
});
