import type { ReactElement } from 'react';

import { createThemedStyles, MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, radius } from '../../theme';
import { AppText } from './AppText';
import type { ChoiceGroupProps } from './ChoiceChips';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'onBrand' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    minHeight: MIN_TARGET_SIZE,
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceInset,
  },
  segment: {
    flex: 1,
    minWidth: 56,
    paddingHorizontal: 4,
    justifyContent: 'center',
    borderRadius: radius.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.brand },
}));
