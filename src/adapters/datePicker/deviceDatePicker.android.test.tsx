import { render, waitFor } from '@testing-library/react-native';

import { createDatePickerAdapter } from './deviceDatePicker';
import type { DatePickerProps } from './types';

// Only the native modules are mocked, so the library's JavaScript runs as it does on a phone.
const mockOpenDateDialog = jest.fn();
const mockOpenTimeDialog = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options: object) => mockOpenDateDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options: object) => mockOpenTimeDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const { Picker, isDialog } = createDatePickerAdapter();

function renderPicker(overrides: Partial<DatePickerProps> = {}) {
  const props: DatePickerProps = {
    label: 'Date',
    mode: 'date',
    value: new Date(2000),
    onChange: jest.fn(),
    onClose: jest.fn(),
    ...overrides,
  };
  return { props, ...render(<Picker {...props} />) };
}

beforeEach(() => {
  mockOpenDateDialog.mockReset().mockReturnValue(new Promise(() => {}));
  mockOpenTimeDialog.mockReset().mockReturnValue(new Promise(() => {}));
});

test('needs no container', () => {
  expect(isDialog).toBe(true);
});

test('opens the date dialog with the value and its limits', () => {
  renderPicker({ minimumDate: new Date(1000), maximumDate: new Date(3000) });

  expect(mockOpenDateDialog).toHaveBeenCalledWith(
    expect.objectContaining({ value: 2000, minimumDate: 1000, maximumDate: 3000 }),
  );
});

test('opens the time dialog with a 24-hour clock', () => {
  renderPicker({ mode: 'time' });

  expect(mockOpenTimeDialog).toHaveBeenCalledWith(expect.objectContaining({ value: 2000, is24Hour: true }));
});

test('does not reopen the dialog when a prop changes', () => {
  const { props, rerender } = renderPicker();

  rerender(<Picker {...props} value={new Date(5000)} />);

  expect(mockOpenDateDialog).toHaveBeenCalledTimes(1);
});

test('reports the chosen date and closes', async () => {
  mockOpenDateDialog.mockResolvedValue({ action: 'dateSetAction', timestamp: 5000, utcOffset: 0 });

  const { props } = renderPicker();

  await waitFor(() => expect(props.onClose).toHaveBeenCalledTimes(1));
  expect(props.onChange).toHaveBeenCalledWith(new Date(5000));
});

test('closes without a change when the dialog is dismissed', async () => {
  mockOpenDateDialog.mockResolvedValue({ action: 'dismissedAction' });

  const { props } = renderPicker();

  await waitFor(() => expect(props.onClose).toHaveBeenCalledTimes(1));
  expect(props.onChange).not.toHaveBeenCalled();
});

test('closes when the dialog fails to open', async () => {
  mockOpenDateDialog.mockRejectedValue(new Error('E_NO_ACTIVITY'));

  const { props } = renderPicker();

  await waitFor(() => expect(props.onClose).toHaveBeenCalledTimes(1));
});
