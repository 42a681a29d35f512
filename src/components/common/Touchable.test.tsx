import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './Touchable';

jest.unmock('./doubleTap');

let startMs = 0;

// The previous tap is module state, so each test starts a minute after the one before it.
beforeEach(() => {
  startMs += 60_000;
});

function tapButton(name: string, elapsedMs: number, pageY = 600) {
  fireEvent.press(screen.getByRole('button', { name }), {
    nativeEvent: { timestamp: startMs + elapsedMs, pageX: 180, pageY },
  });
}

function renderButtons() {
  const onPublish = jest.fn();
  render(
    <>
      <Touchable aria-label="Next" onPress={jest.fn()} />
      <Touchable aria-label="Publish" onPress={onPublish} />
    </>,
  );
  return onPublish;
}

test.each([
  { intervalMs: 399, expectedCount: 1 },
  { intervalMs: 400, expectedCount: 2 },
])('two taps $intervalMs ms apart call onPress $expectedCount time(s)', ({ intervalMs, expectedCount }) => {
  const onPublish = renderButtons();

  tapButton('Publish', 0);
  tapButton('Publish', intervalMs);

  expect(onPublish).toHaveBeenCalledTimes(expectedCount);
});

test('ignores the second tap of a double tap when it lands on another control', () => {
  const onPublish = renderButtons();

  tapButton('Next', 0);
  tapButton('Publish', 150);

  expect(onPublish).not.toHaveBeenCalled();
});

test('accepts a quick tap at other coordinates', () => {
  const onPublish = renderButtons();

  tapButton('Next', 0, 556);
  tapButton('Publish', 150, 600);

  expect(onPublish).toHaveBeenCalledTimes(1);
});

test('a repeatable control counts both taps of a double tap', () => {
  const onIncrease = jest.fn();
  render(<Touchable isRepeatable aria-label="Increase" onPress={onIncrease} />);

  tapButton('Increase', 0);
  tapButton('Increase', 150);

  expect(onIncrease).toHaveBeenCalledTimes(2);
});
