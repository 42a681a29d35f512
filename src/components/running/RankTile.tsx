import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { UNKNOWN_VALUE_TEXT } from '../../domain/format';
import { useIsUploadBlocked } from '../../hooks/useIsUploadBlocked';
import { useRunStore } from '../../hooks/useRunStore';
import { t } from '../../i18n';
import { type ColorToken, radius, useTheme } from '../../theme';
import { AppText, Column, Icon, Row } from '../common';

export const RANK_TILE_WIDTH = 104;

// The digits of the position and the athlete count that fit on one line, as in "11 of 42".
const MAX_INLINE_DIGIT_COUNT = 4;

interface TileProps {
  label: string;
  background: ColorToken;
  positionGain?: number;
  isCompact: boolean;
  children: ReactNode;
}

function Tile({ label, background, positionGain = 0, isCompact, children }: TileProps): ReactElement {
  const { colors } = useTheme();
  const gainColor = positionGain > 0 ? 'success' : 'danger';
  return (
    <Column
      accessible
      aria-label={label}
      style={[styles.tile, { height: isCompact ? 76 : 84, backgroundColor: colors[background] }]}
    >
      <Column align="center" justify="center" style={styles.value}>
        {children}
      </Column>
      <Row gap={6}>
        <AppText variant="label" color="textMuted" allowFontScaling={false}>
          {t('run.live.rank')}
        </AppText>
        {positionGain !== 0 && (
          <Row>
            <Icon name={positionGain > 0 ? 'caret-up' : 'caret-down'} size={12} color={gainColor} />
            <AppText variant="footnote" color={gainColor} allowFontScaling={false}>
              {Math.abs(positionGain)}
            </AppText>
          </Row>
        )}
      </Row>
    </Column>
  );
}

export function RankTile({ isCompact }: { isCompact: boolean }): ReactElement {
  const isOffline = useIsUploadBlocked();
  const standing = useRunStore(({ activeRun }) => activeRun?.standing);

  if (isOffline) {
    return (
      <Tile label={t('run.live.rankOfflineLabel')} background="surfaceInset" isCompact={isCompact}>
        <Row gap={4}>
          <Icon name="cloud-offline-outline" />
          <AppText variant="metricSm" allowFontScaling={false}>
            {t('run.live.offline')}
          </AppText>
        </Row>
      </Tile>
    );
  }
  if (!standing?.position || !standing.athleteCount) {
    return (
      <Tile label={t('run.live.noRankLabel')} background="surfaceInset" isCompact={isCompact}>
        <AppText variant="metricLg" color="textMuted" style={styles.noRank}>
          {UNKNOWN_VALUE_TEXT}
        </AppText>
      </Tile>
    );
  }

  const { position, athleteCount: count, positionGain } = standing;
  const isInline = `${position}${count}`.length <= MAX_INLINE_DIGIT_COUNT;
  return (
    <Tile
      label={t('run.live.rankLabel', { position, count })}
      background="brandTint"
      positionGain={positionGain}
      isCompact={isCompact}
    >
      <Column align="center" style={isInline && styles.inline}>
        <AppText variant={isInline ? 'numeralMd' : 'displayMd'} color="brandText" allowFontScaling={false}>
          {position}
        </AppText>
        <AppText variant="captionStrong" allowFontScaling={false}>
          {t('run.live.ofCount', { count })}
        </AppText>
      </Column>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { width: RANK_TILE_WIDTH, alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  value: { height: 52 },
  inline: { flexDirection: 'row', alignItems: 'baseline' },
  noRank: { letterSpacing: 4 },
});
