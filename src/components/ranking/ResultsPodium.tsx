import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { RaceDetail, RankingRow } from '../../api/generated';
import { formatElapsedTime, formatInitials, formatPaceWithUnit, joinDetails } from '../../domain/format';
import { hasRankedTime } from '../../domain/rankingRow';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatSpokenRow } from '../../i18n/rankingLabels';
import { createThemedStyles, MAX_FIGURE_FONT_SCALE, medalColors, radius, space, useTheme } from '../../theme';
import { AppText, Column, Row, Touchable } from '../common';
import { OwnMark } from './OwnMark';
import { PositionPlate } from './PositionPlate';

/** Row indexes from left to right. */
const STEP_ROW_INDEXES = [1, 0, 2];
export const PODIUM_ROW_COUNT = STEP_ROW_INDEXES.length;
/** Indexed by position - 1, so that athletes who share a position stand equally high. */
const BLOCK_HEIGHTS = [124, 100, 84];
const PODIUM_HEIGHT = 240;
const SQUARE_SIZE = 7;
const TIME_FIT_LENGTH = 7;

function ChequeredBand(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={2 * SQUARE_SIZE}>
      {[0, 1].map((lineIndex) => (
        <Line
          key={lineIndex}
          x1={lineIndex * SQUARE_SIZE}
          x2="100%"
          y1={(lineIndex + 0.5) * SQUARE_SIZE}
          y2={(lineIndex + 0.5) * SQUARE_SIZE}
          stroke={colors.onBrand}
          strokeWidth={SQUARE_SIZE}
          strokeDasharray={[SQUARE_SIZE, SQUARE_SIZE]}
        />
      ))}
    </Svg>
  );
}

interface PodiumStepProps {
  race: RaceDetail;
  row: RankingRow | undefined;
  rowIndex: number;
}

function PodiumStep({ race, row, rowIndex }: PodiumStepProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const units = useUnits();
  if (!row || !hasRankedTime(row)) {
    return <View style={[styles.step, styles.block, { height: BLOCK_HEIGHTS[rowIndex] }]} />;
  }
  const isWinner = row.position === 1;
  const detailText = row.isManual ? t('ranking.manual') : formatPaceWithUnit(row.paceSPerKm, units);

  return (
    <Touchable
      aria-label={formatSpokenRow(row, race.checkpoints, units)}
      onPress={() => navigation.navigate('AthleteSplits', { raceId: race.id, bib: row.bib })}
      style={styles.step}
    >
      <View style={[styles.avatar, isWinner && styles.winnerAvatar, { borderColor: medalColors[row.position - 1] }]}>
        <AppText variant="heading" allowFontScaling={false}>
          {formatInitials(row.name)}
        </AppText>
      </View>
      <Row gap={4} justify="center">
        <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
          {row.name}
        </AppText>
        {row.bib === race.registration?.bib && <OwnMark />}
      </Row>
      <AppText variant="footnote" color="textMuted" align="center" maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
        {joinDetails(t('common.bib', { bib: row.bib }), detailText)}
      </AppText>
      <View style={[styles.block, isWinner && styles.winnerBlock, { height: BLOCK_HEIGHTS[row.position - 1] }]}>
        <Column flex={1} gap={4} align="center" justify="center">
          {isWinner ? (
            <AppText variant="displayLg" color="onBrand">
              {row.position}
            </AppText>
          ) : (
            <PositionPlate position={row.position} />
          )}
          <AppText
            variant="metricMd"
            color={isWinner ? 'onBrand' : 'textPrimary'}
            fitLength={TIME_FIT_LENGTH}
            maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}
          >
            {formatElapsedTime(row.timeS)}
          </AppText>
        </Column>
        {isWinner && <ChequeredBand />}
      </View>
    </Touchable>
  );
}

/** `rows` are the first finishers, at most PODIUM_ROW_COUNT. A step without a row is an empty block. */
export function ResultsPodium({ race, rows }: { race: RaceDetail; rows: RankingRow[] }): ReactElement {
  return (
    <Row gap={8} align="flex-end" style={useStyles().podium}>
      {STEP_ROW_INDEXES.map((rowIndex) => (
        <PodiumStep key={rowIndex} race={race} row={rows[rowIndex]} rowIndex={rowIndex} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  podium: {
    minHeight: PODIUM_HEIGHT,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.borderSubtle,
  },
  step: { flex: 1, gap: 2 },
  avatar: {
    width: 48,
    height: 48,
    marginBottom: 4,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    backgroundColor: colors.surfaceInset,
  },
  winnerAvatar: { width: 56, height: 56 },
  name: { flexShrink: 1 },
  block: {
    marginTop: 6,
    overflow: 'hidden',
    borderTopLeftRadius: radius.control,
    borderTopRightRadius: radius.control,
    backgroundColor: colors.surfaceInset,
  },
  winnerBlock: { backgroundColor: colors.brand },
}));
