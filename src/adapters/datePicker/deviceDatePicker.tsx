import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '../../theme';
import type { DatePickerAdapter, DatePickerProps } from './types';

function InlinePicker({ label, mode, value, minimumDate, maximumDate, onChange }: DatePickerProps): ReactElement {
  // For a value out of range, UIDatePicker shows the nearest limit but sends no change event.
  useEffect(() => {
    if (minimumDate && value < minimumDate) onChange(minimumDate);
    else if (maximumDate && value > maximumDate) onChange(maximumDate);
  }, [value, minimumDate, maximumDate, onChange]);

  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="spinner"
      themeVariant={useTheme().scheme}
      mode={mode}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
      style={{ alignSelf: 'center' }}
    />
  );
}

/** Uses the imperative API, because the library's component reopens its dialog when a prop changes. */
function DialogPicker({ mode, value, minimumDate, maximumDate, onChange, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      onDismiss: onClose,
      // Without this, a dialog that fails to open leaves its field open and unable to try again.
      onError: onClose,
      onValueChange: (_event, date) => {
        onChange(date);
        onClose();
      },
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

export function createDatePickerAdapter(): DatePickerAdapter {
  return Platform.OS === 'android'
    ? { Picker: DialogPicker, isDialog: true }
    : { Picker: InlinePicker, isDialog: false };
}
