import type { ReactElement } from 'react';

import type { RaceMode } from '../../api/generated';
import { zRaceMode } from '../../api/generated/zod.gen';
import { t } from '../../i18n';
import { createThemedStyles, radius, space } from '../../theme';
import { AppText, Column, IconDisc, type IconName, RadioMark, Row, Touchable } from '../common';

const MODE_ICONS: Record<RaceMode, IconName> = { live: 'flag', virtual: 'globe-outline' };

interface ModeCardsProps {
  value: RaceMode;
  onChange: (mode: RaceMode) => void;
}

export function ModeCards({ value, onChange }: ModeCardsProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={6}>
      <AppText variant="captionStrong" color="textMuted">
        {t('raceEditor.details.mode')}
      </AppText>
      <Row role="radiogroup" aria-label={t('raceEditor.details.mode')} gap={space.cardGap} align="stretch">
        {zRaceMode.options.map((mode) => {
          const isSelected = mode === value;
          return (
            <Touchable
              key={mode}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(mode)}
              style={[styles.card, isSelected && styles.selected]}
            >
              <Row justify="space-between" align="flex-start" style={styles.iconRow}>
                <IconDisc icon={MODE_ICONS[mode]} tone={isSelected ? 'brand' : 'neutral'} size={40} />
                <RadioMark isSelected={isSelected} />
              </Row>
              <AppText variant="heading">{t(`raceEditor.details.${mode}.title`)}</AppText>
              <AppText variant="caption" color="textMuted">
                {t(`raceEditor.details.${mode}.description`)}
              </AppText>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    gap: 2,
    padding: space.cardPadding,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { padding: space.cardPadding - 1, borderWidth: 2, borderColor: colors.brandStroke },
  iconRow: { marginBottom: 6 },
}));
