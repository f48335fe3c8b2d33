import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { UiTextsContext } from '../ui-texts';
import { ConfirmProvider, useConfirm } from './confirm';

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <UiTextsContext value={{ cancel: 'Cancel', close: 'Close' }}>
        <ConfirmProvider>{children}</ConfirmProvider>
      </UiTextsContext>
    </SafeAreaInsetsContext>
  );
}

it('resolves a request to false when a later request replaces it', async () => {
  const { result } = renderHook(useConfirm, { wrapper: Providers });
  const onResult = jest.fn();
  for (const confirmLabel of ['Sign out', 'Continue']) {
    await act(async () => {
      void result
        .current({ title: 'Title', message: 'Message', confirmLabel })
        .then((isConfirmed) => onResult(confirmLabel, isConfirmed));
    });
  }

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Continue' })));

  expect(onResult.mock.calls).toEqual([
    ['Sign out', false],
    ['Continue', true],
  ]);
});
