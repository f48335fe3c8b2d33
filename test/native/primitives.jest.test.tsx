import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { createUiTexts } from '../../apps/mobile/src/shell/create-ui-texts';
import { Banner } from '../../apps/mobile/src/ui/banner';
import { ConfirmProvider, useConfirm } from '../../apps/mobile/src/ui/overlays/confirm';
import { Sheet } from '../../apps/mobile/src/ui/overlays/sheet';
import { ProgressBar } from '../../apps/mobile/src/ui/status-views';
import { TabStrip } from '../../apps/mobile/src/ui/tab-strip';
import { ThemeProvider } from '../../apps/mobile/src/ui/theme';
import { UiTextsContext } from '../../apps/mobile/src/ui/ui-texts';
import { createTestFormatter } from '../support/test-formatter';

const uiTexts = createUiTexts(createTestFormatter());

function Providers({ children }) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <ThemeProvider>
        <UiTextsContext value={uiTexts}>
          <ConfirmProvider>{children}</ConfirmProvider>
        </UiTextsContext>
      </ThemeProvider>
    </SafeAreaInsetsContext>
  );
}

function ConfirmationRequest({ onAnswer }) {
  const confirm = useConfirm();
  useEffect(() => {
    confirm({ title: 'Move it?', message: 'It was late.', confirmLabel: 'Move' }).then(onAnswer);
  }, [confirm, onAnswer]);
  return null;
}

it('presents a confirmation from the open sheet, since iOS presents no sibling modal', async () => {
  const onAnswer = jest.fn();
  const sheet = <Sheet key="sheet" title="Sort" />;
  render([sheet], { wrapper: Providers });
  screen.rerender([sheet, <ConfirmationRequest key="request" onAnswer={onAnswer} />]);
  const [outerModal] = screen.UNSAFE_getAllByType(Modal);
  expect(within(outerModal).getByText('Sort', { includeHiddenElements: true })).toBeOnTheScreen();
  // iOS could not dismiss a second modal together with the first.
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
  await act(async () => fireEvent.press(within(outerModal).getByText('Move')));
  expect(onAnswer).toHaveBeenCalledWith(true);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('presents a child sheet at once, and on iOS a sibling sheet after the open one', async () => {
  const openSheet = (
    <Sheet key="dose" title="Insulin">
      <Sheet title="Time given" />
    </Sheet>
  );
  const siblingSheet = <Sheet key="zone" title="Time zone" />;
  const onAnswer = jest.fn();
  render([openSheet], { wrapper: Providers });
  expect(screen.getByText('Time given')).toBeOnTheScreen();

  screen.rerender([
    openSheet,
    siblingSheet,
    <ConfirmationRequest key="request" onAnswer={onAnswer} />,
  ]);
  await act(async () => fireEvent.press(screen.getByText('Move')));
  expect(onAnswer).toHaveBeenCalledWith(true);
  expect(screen.queryAllByText('Time zone')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);

  screen.rerender([siblingSheet]);
  expect(screen.getByText('Time zone')).toBeOnTheScreen();
});

it('lets a sheet open in landscape', () => {
  render(<Sheet title="Sort" />, { wrapper: Providers });
  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});

it('selects a sticky tab that is measured at its unscrolled position', () => {
  const onChange = jest.fn();
  const options = [{ value: 'costs', label: 'Costs' }];
  render(<TabStrip options={options} value="events" onChange={onChange} />, { wrapper: Providers });
  const event = {
    persist() {},
    currentTarget: { measure: (callback) => callback(0, 0, 80, 44, 0, -5000) },
    nativeEvent: { pageX: 40, pageY: 120 },
  };
  const { onResponderGrant, onResponderMove, onResponderRelease } = screen.getByRole('tab').props;
  for (const handleEvent of [onResponderGrant, onResponderMove, onResponderRelease]) {
    act(() => void handleEvent(event));
  }
  expect(onChange).toHaveBeenCalledWith('costs');
});

it('announces an error banner, and no other', () => {
  render(<Banner tone="info" message="Synced" />, { wrapper: Providers });
  screen.rerender(<Banner tone="error" message="Not saved" />);
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Not saved']]);
});

it('exposes a progress bar to the screen reader', () => {
  render(<ProgressBar label="Restoring" fraction={0.25} />, { wrapper: Providers });
  expect(screen.getByRole('progressbar', { name: 'Restoring' })).toHaveAccessibilityValue({
    now: 25,
  });
});
