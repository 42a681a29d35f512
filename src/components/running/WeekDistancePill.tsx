import type { ReactElement } from 'react';

import { formatDistanceWithUnit } from '../../domain/format';
import { useUnits } from '../../hooks/useProfile';
import { useWeekDistanceM } from '../../hooks/useProgress';
import { t } from '../../i18n';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, radius } from '../../theme';
import { AppText, Icon, Touchable } from '../common';

const PILL_HEIGHT = 36;

export function WeekDistancePill({ onPress }: { onPress: () => void }): ReactElement | null {
  const styles = useStyles();
  const units = useUnits();
  const distanceM = useWeekDistanceM();
  if (distanceM === undefined) return null;
  const label = t('run.setup.weekDistance', { distance: formatDistanceWithUnit(distanceM, units, 1) });
  return (
    <Touchable aria-label={label} hitSlop={(MIN_TARGET_SIZE - PILL_HEIGHT) / 2} onPress={onPress} style={styles.pill}>
      <Icon name="stats-chart" size={14} color="brandStroke" />
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    minHeight: PILL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    backgroundColor: colors.surfaceRaised,
  },
}));
