import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { normalizeCode } from '../../domain/parseInput';
import { createThemedStyles, radius, useTheme } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldFrame';
import { useFieldTracking } from './FormScrollView';
import { Column, Row } from './Layout';

interface CodeInputProps extends Omit<TextInputProps, 'style'> {
  label: string;
  length: number;
  value: string;
  onChangeText: (code: string) => void;
  error?: string;
}

/** One box per character, under one invisible input, so that paste and autofill work. */
export function CodeInput({ label, length, value, onChangeText, error, ...inputProps }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useFieldTracking(isFocused);
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null;

  return (
    <Column ref={fieldRef} gap={8}>
      <View>
        <Row gap={8} aria-hidden>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[styles.box, Boolean(error) && styles.invalid, index === activeIndex && styles.active]}
            >
              <AppText variant="metricMd">{value[index]}</AppText>
            </View>
          ))}
        </Row>
        {/* No caretHidden: Android offers Paste only where a caret is visible. */}
        <TextInput
          aria-label={label}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          keyboardAppearance={scheme}
          {...inputProps}
          value={value}
          onChangeText={(text) => onChangeText(normalizeCode(text).slice(0, length))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.borderControl,
    backgroundColor: colors.surfaceRaised,
  },
  active: { borderWidth: 2, borderColor: colors.brandStroke },
  invalid: { borderColor: colors.danger },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
}));
