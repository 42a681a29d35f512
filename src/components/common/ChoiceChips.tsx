import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { createThemedStyles, radius, space } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceChip({ label, isSelected, onPress }: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hitSlop={4}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <AppText variant="captionStrong" color={isSelected ? 'onBrand' : 'textMuted'} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A row of chips that scrolls past the screen gutter. Give it the full screen width. */
export function ChoiceChips<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { gap: 8, paddingHorizontal: space.gutter, paddingVertical: 4 },
  chip: {
    minHeight: 36,
    maxWidth: 220,
    paddingHorizontal: 14,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceInset,
  },
  selected: { backgroundColor: colors.brand },
}));
