import { screen } from 'expo-router/testing-library';

import { selectCurrency } from '../../apps/mobile/src/store/household/household-settings';
import { selectSettings } from '../../apps/mobile/src/store/settings/settings';
import { launchStore } from '../support/store';
import { enterText, pressControl, renderApp } from './support/render-app';

it('stores the display settings, and refuses a blank currency symbol', async () => {
  const { services } = await renderApp({ url: '/settings' });
  await pressControl('24-hour', 'radio');
  await pressControl('lb', 'radio');
  await pressControl('Your name');
  await enterText('Name', ' Sam ');
  await pressControl('Save');
  await pressControl(/^Currency symbol/);
  await enterText('Symbol', ' ');
  await pressControl('Save');
  expect(screen.getByText('Enter a symbol, such as $ or €.')).toBeVisible();
  await enterText('Symbol', 'CHF ');
  await pressControl('Save');

  const { store } = await launchStore(services);
  expect(selectSettings(store.getState())).toMatchObject({
    clock: '24h',
    weightUnit: 'lb',
    caregiverName: 'Sam',
  });
  expect(selectCurrency(store.getState())).toBe('CHF');
});

it('adds, merges, removes and restores list entries', async () => {
  await renderApp({ url: '/settings' });
  await pressControl('Groups');
  expect(screen.getByText('No groups yet')).toBeVisible();
  for (const label of ['Indoor', 'House', ' indoor']) {
    await pressControl('Add');
    await enterText('New group', label);
    await pressControl('Add group');
  }
  expect(screen.getByText('Indoor is already in the list')).toBeVisible();

  await pressControl('Rename House');
  await enterText('Name', 'Indoor');
  await pressControl('Combine');
  await pressControl('Remove Indoor');
  expect(screen.getByText('No groups yet')).toBeVisible();
  await pressControl('Undo');
  expect(screen.getAllByRole('button', { name: /^Remove / })).toHaveLength(1);
});

it('shows Not found for an unknown list', async () => {
  await renderApp({ url: '/settings/lists/colors' });
  expect(screen.getByText('There’s nothing here')).toBeVisible();
});
