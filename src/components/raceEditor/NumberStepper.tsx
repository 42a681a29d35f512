import { type ReactElement, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { TextInput, useWindowDimensions } from 'react-native';

import { parseDecimal, parseWholeNumber } from '../../domain/parseInput';
import { t } from '../../i18n';
import { createThemedStyles, MIN_TARGET_SIZE, typography, useTheme } from '../../theme';
import { AppText, Column, FieldError, IconButton, Row, useFieldTracking } from '../common';

const CHARACTER_WIDTH = 22;
const MAX_CHARACTER_COUNT = 6;
const MAX_VALUE_FONT_SCALE = 1.2;

interface NumberStepperProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  unit: string;
  /** The range of the buttons. The form's schema validates typed text. */
  min: number;
  max: number;
  step?: number;
  decimalCount?: number;
  error?: string;
}

/** A large number, bound to a form's text field, that can be typed or changed in steps. */
export function NumberStepper<Values extends FieldValues, Output>({
  control,
  name,
  label,
  unit,
  min,
  max,
  step = 1,
  decimalCount = 0,
  error,
}: NumberStepperProps<Values, Output>): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_VALUE_FONT_SCALE);
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useFieldTracking(isFocused);
  const {
    field: { ref, value: text, onChange },
    fieldState,
  } = useController({ control, name });
  const value = (decimalCount > 0 ? parseDecimal(text) : parseWholeNumber(text)) ?? 0;
  const errorMessage = fieldState.error?.message ?? error;

  function changeValue(difference: number): void {
    onChange(Math.min(max, Math.max(min, value + difference)).toFixed(decimalCount));
  }

  return (
    <Column ref={fieldRef} gap={6}>
      <Row gap={8}>
        <IconButton
          isFilled
          isRepeatable
          icon="remove"
          label={t('raceEditor.decrease', { label: label.toLowerCase() })}
          isDisabled={value <= min}
          onPress={() => changeValue(-step)}
        />
        <Row flex={1} align="baseline" justify="center" style={styles.value}>
          <TextInput
            ref={ref}
            aria-label={label}
            value={text}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            selectTextOnFocus
            inputMode={decimalCount > 0 ? 'decimal' : 'numeric'}
            enterKeyHint="done"
            keyboardAppearance={scheme}
            cursorColor={colors.brandStroke}
            maxLength={MAX_CHARACTER_COUNT}
            maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}
            style={[
              styles.input,
              { width: text.length * CHARACTER_WIDTH * fontScale },
              isFocused && styles.focused,
              errorMessage !== undefined && styles.invalid,
            ]}
          />
          <AppText variant="caption" color="textMuted">
            {unit}
          </AppText>
        </Row>
        <IconButton
          isFilled
          isRepeatable
          icon="add"
          label={t('raceEditor.increase', { label: label.toLowerCase() })}
          isDisabled={value >= max}
          onPress={() => changeValue(step)}
        />
      </Row>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  value: { flexWrap: 'wrap', columnGap: 4 },
  input: {
    minWidth: MIN_TARGET_SIZE,
    padding: 0,
    textAlign: 'center',
    fontFamily: typography.metricLg.fontFamily,
    fontSize: typography.metricLg.fontSize,
    fontVariant: typography.metricLg.fontVariant,
    color: colors.textPrimary,
    // The bottom border is the focus indicator.
    borderBottomWidth: 2,
    borderColor: colors.borderSubtle,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.brandStroke },
  invalid: { borderColor: colors.danger },
}));
