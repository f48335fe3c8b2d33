import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './touchable';

const FIRST_TAP = { timestamp: 1000, pageX: 100, pageY: 100 };

it.each([
  ['ignores a double tap that ends on another control', 'Print', { timestamp: 1150 }, ['Save']],
  ['accepts a double tap on one control', 'Save', { timestamp: 1150 }, ['Save', 'Save']],
  ['accepts a later tap at the same position', 'Print', { timestamp: 1400 }, ['Save', 'Print']],
  ['accepts a quick tap at another position', 'Print', { pageY: 150 }, ['Save', 'Print']],
  ['accepts a press without a position', 'Print', { pageX: undefined }, ['Save', 'Print']],
])('%s', (_title, secondLabel, secondTap, expectedLabels) => {
  const pressedLabels = [];
  render(
    <>
      <Touchable aria-label="Reset" onPress={jest.fn()} />
      <Touchable aria-label="Save" onPress={() => pressedLabels.push('Save')} />
      <Touchable aria-label="Print" onPress={() => pressedLabels.push('Print')} />
    </>,
  );
  // Replaces the last tap of the previous test.
  fireEvent.press(screen.getByLabelText('Reset'));

  fireEvent.press(screen.getByLabelText('Save'), { nativeEvent: FIRST_TAP });
  fireEvent.press(screen.getByLabelText(secondLabel), {
    nativeEvent: { ...FIRST_TAP, ...secondTap },
  });

  expect(pressedLabels).toEqual(expectedLabels);
});

it('accepts quick taps on successive tabs at one position', () => {
  const pressedLabels = [];
  const labels = ['Health', 'Training'];
  render(
    <>
      {labels.map((label) => (
        <Touchable
          key={label}
          role="tab"
          aria-label={label}
          onPress={() => pressedLabels.push(label)}
        />
      ))}
    </>,
  );

  for (const label of labels) {
    fireEvent.press(screen.getByLabelText(label), {
      nativeEvent: { ...FIRST_TAP, timestamp: 9000 },
    });
  }

  expect(pressedLabels).toEqual(labels);
});
