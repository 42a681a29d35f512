import { fireEvent, render, screen } from '@testing-library/react-native';

import { createDatePickerAdapter } from './deviceDatePicker';

const { Picker, isDialog } = createDatePickerAdapter();

/** Renders the library's JavaScript component, and returns the native view under it. */
function renderPicker(valueMs = 2000) {
  const onChange = jest.fn();
  render(
    <Picker
      label="Date"
      mode="date"
      value={new Date(valueMs)}
      minimumDate={new Date(1000)}
      maximumDate={new Date(3000)}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );
  return { onChange, nativeView: screen.getByLabelText('Date') };
}

test('needs a container', () => {
  expect(isDialog).toBe(false);
});

test('passes the value and its limits to a spinner', () => {
  const { nativeView } = renderPicker();

  expect(nativeView.props).toMatchObject({ date: 2000, minimumDate: 1000, maximumDate: 3000, displayIOS: 'spinner' });
});

test('reports the date of a native change event', () => {
  const { nativeView, onChange } = renderPicker();

  fireEvent(nativeView, 'change', { nativeEvent: { timestamp: 2500, utcOffset: 0 } });

  expect(onChange.mock.calls).toEqual([[new Date(2500)]]);
});

test.each([
  [500, 1000],
  [3500, 3000],
])('reports the nearest limit for the out-of-range value %d', (valueMs, expectedMs) => {
  const { onChange } = renderPicker(valueMs);

  expect(onChange).toHaveBeenCalledWith(new Date(expectedMs));
});
