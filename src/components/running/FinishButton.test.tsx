import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { FinishButton } from './FinishButton';

function holdButton(durationMs: number) {
  const button = screen.getByRole('button', { name: 'Finish' });
  fireEvent(button, 'pressIn');
  act(() => jest.advanceTimersByTime(durationMs));
  fireEvent(button, 'pressOut');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([1500, 5000])('finishes once after a press of %d ms', (durationMs) => {
  const onFinish = jest.fn();
  render(<FinishButton size={96} onFinish={onFinish} />);

  holdButton(durationMs);

  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('does not add up shorter presses', () => {
  const onFinish = jest.fn();
  render(<FinishButton size={96} onFinish={onFinish} />);

  holdButton(1499);
  holdButton(1499);

  expect(onFinish).not.toHaveBeenCalled();
});
