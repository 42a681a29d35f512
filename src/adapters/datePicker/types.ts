import type { ComponentType } from 'react';

export interface DatePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
  /** Called when a dialog closes. An inline picker stays until it is unmounted. */
  onClose: () => void;
}

export interface DatePickerAdapter {
  /** True when Picker opens its own dialog on mount, false when it needs a container. */
  isDialog: boolean;
  Picker: ComponentType<DatePickerProps>;
}
