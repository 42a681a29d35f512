import { format, isValid, parse } from 'date-fns';
import type { ReactElement } from 'react';
import { Platform, TextInput } from 'react-native';

import type { DatePickerAdapter, DatePickerProps } from '../../src/adapters/datePicker/types';
import { fontFamilies, radius, useTheme } from '../../src/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** An input labelled "<label> picker" that takes text in PATTERNS. */
function TypedPicker({ label, mode, value, onChange }: DatePickerProps): ReactElement {
  const { scheme, colors } = useTheme();
  const inputProps = { 'aria-label': `${label} picker`, defaultValue: format(value, PATTERNS[mode]) };

  function handleText(text: string): void {
    const date = parse(text, PATTERNS[mode], value);
    if (isValid(date)) onChange(date);
  }

  if (Platform.OS !== 'web') return <TextInput {...inputProps} onChangeText={handleText} />;
  return (
    <input
      {...inputProps}
      type={mode}
      onChange={(event) => handleText(event.target.value)}
      style={{
        colorScheme: scheme,
        font: `20px ${fontFamilies.medium}`,
        padding: 16,
        borderRadius: radius.control,
        border: `1px solid ${colors.borderControl}`,
      }}
    />
  );
}

export function createFakeDatePickerAdapter(): DatePickerAdapter {
  return { Picker: TypedPicker, isDialog: false };
}
