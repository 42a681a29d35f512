import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '../../i18n';
import { createThemedStyles, radius, space } from '../../theme';
import { AppText, Column, Icon, Row } from '../common';

const EDITOR_STEPS = ['details', 'course', 'categories'] as const;
// Three labels share one line.
const MAX_LABEL_FONT_SCALE = 1.2;

export type EditorStep = (typeof EDITOR_STEPS)[number];

export function StepIndicator({ currentStep }: { currentStep: EditorStep }): ReactElement {
  const styles = useStyles();
  const currentIndex = EDITOR_STEPS.indexOf(currentStep);
  const label = t('raceEditor.steps.progress', {
    number: currentIndex + 1,
    total: EDITOR_STEPS.length,
    name: t(`raceEditor.steps.${currentStep}`),
  });

  return (
    <Row accessible role="progressbar" aria-label={label} gap={8} align="flex-start" style={styles.indicator}>
      {EDITOR_STEPS.map((step, index) => {
        const name = t(`raceEditor.steps.${step}`);
        const isComplete = index < currentIndex;
        return (
          <Column key={step} flex={1} gap={6}>
            <View style={[styles.bar, index <= currentIndex && styles.reachedBar]} />
            <Row gap={4}>
              {isComplete && <Icon name="checkmark" size={14} color="textMuted" />}
              <AppText
                variant="captionStrong"
                color={index === currentIndex ? 'textPrimary' : 'textMuted'}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                numberOfLines={1}
              >
                {isComplete ? name : t('raceEditor.steps.numbered', { number: index + 1, name })}
              </AppText>
            </Row>
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicator: { paddingHorizontal: space.gutter, paddingTop: 4, paddingBottom: 14 },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: colors.borderSubtle },
  reachedBar: { backgroundColor: colors.brandStroke },
}));
