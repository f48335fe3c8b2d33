import { act, renderHook } from '@testing-library/react-native';

import { useCenteredSelection } from './use-centered-selection';

const createLayoutEvent = (x, width) => ({ nativeEvent: { layout: { x, width } } });

it.each([
  ['first', 'last', [{ x: 400, animated: true }]],
  ['last', 'last', [{ x: 400, animated: false }]],
  ['first', 'first', []],
])('scrolls only when the offset changes, from %s to %s', (initialKey, nextKey, expectedCalls) => {
  const { result, rerender } = renderHook(useCenteredSelection, { initialProps: initialKey });
  const { scrollViewProps, recordItemLayout } = result.current;
  const scrollTo = jest.fn();
  scrollViewProps.ref.current = { scrollTo };
  act(() => recordItemLayout('first', createLayoutEvent(0, 100)));
  act(() => recordItemLayout('last', createLayoutEvent(500, 100)));

  // A browser reports a width of 0 while another screen is in front.
  for (const width of [300, 0, 300])
    act(() => scrollViewProps.onLayout(createLayoutEvent(0, width)));
  rerender(nextKey);

  expect(scrollTo.mock.calls.flat()).toEqual(expectedCalls);
});
