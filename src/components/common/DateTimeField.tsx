import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { DatePickerProps } from '../../adapters/datePicker/types';
import { type DateStyle, formatDateTime } from '../../domain/dates';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface DateTimeFieldProps
  extends FieldProps, Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate' | 'onChange'> {
  value: Date | null;
  /** Where the picker starts while `value` is null. Defaults to now. */
  initialValue?: Date;
  placeholder?: string;
  dateStyle?: DateStyle;
}

/** Hosts an inline picker in a sheet, and reports the value on Done. */
function PickerSheet({ value, onChange, ...pickerProps }: DatePickerProps): ReactElement {
  const { Picker } = useServices().adapters.datePicker;
  const [draftValue, setDraftValue] = useState(value);
  return (
    <BottomSheet title={pickerProps.label} onClose={pickerProps.onClose}>
      <Picker {...pickerProps} value={draftValue} onChange={setDraftValue} />
      <ActionButton
        label={t('common.done')}
        onPress={() => {
          onChange(draftValue);
          pickerProps.onClose();
        }}
      />
    </BottomSheet>
  );
}

export function DateTimeField({
  mode,
  value,
  initialValue,
  placeholder,
  dateStyle = mode === 'time' ? 'time' : 'long',
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { datePicker, clock } = useServices().adapters;
  const [isOpen, setIsOpen] = useState(false);
  const Picker = datePicker.isDialog ? datePicker.Picker : PickerSheet;
  const text = value ? formatDateTime(value, dateStyle) : placeholder;

  return (
    <FieldFrame {...fieldProps} isFocused={isOpen}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={text}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={styles.button}
      >
        <AppText color={value ? 'textPrimary' : 'textMuted'} style={styles.text}>
          {text}
        </AppText>
        <Icon name={mode === 'time' ? 'time-outline' : 'calendar-outline'} color="textMuted" />
      </Touchable>
      {isOpen && (
        <Picker
          {...{ mode, minimumDate, maximumDate, onChange }}
          label={fieldProps.label}
          value={value ?? initialValue ?? new Date(clock.getTimeMs())}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: 48, paddingHorizontal: 14, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
