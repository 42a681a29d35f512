import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatDistanceValue } from '../../domain/format';
import { useUnits } from '../../hooks/useProfile';
import { useRunStore } from '../../hooks/useRunStore';
import { t } from '../../i18n';
import { space, typography } from '../../theme';
import { AppText, Row } from '../common';
import { RANK_TILE_WIDTH, RankTile } from './RankTile';

const UNIT_WIDTH = 40;
// The mean width of the characters of "10.00", as a share of the font size.
const CHARACTER_WIDTH_RATIO = 0.455;

interface LiveDistanceProps {
  hasRank: boolean;
  isPaused: boolean;
  isCompact: boolean;
}

export function LiveDistance({ hasRank, isPaused, isCompact }: LiveDistanceProps): ReactElement {
  const units = useUnits();
  const distance = useRunStore(({ activeRun }) => formatDistanceValue(activeRun?.distanceM ?? 0, units));
  const variant = isCompact && hasRank ? 'numeralLg' : 'numeralXl';
  const numeralWidth = useWindowDimensions().width - 2 * space.gutter - UNIT_WIDTH - (hasRank ? RANK_TILE_WIDTH : 0);

  return (
    <Row>
      <Row
        accessible
        aria-label={`${t('run.live.distance')} ${distance} ${units}`}
        flex={1}
        align="baseline"
        justify={hasRank ? 'flex-start' : 'center'}
      >
        <AppText
          variant={variant}
          color={isPaused ? 'textMuted' : 'textPrimary'}
          fitLength={numeralWidth / (typography[variant].fontSize * CHARACTER_WIDTH_RATIO)}
          style={styles.numeral}
        >
          {distance}
        </AppText>
        <AppText variant="metricMd" color="textMuted" maxFontSizeMultiplier={1.2}>
          {units}
        </AppText>
      </Row>
      {hasRank && <RankTile isCompact={isCompact} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  numeral: { flexShrink: 1 },
});
