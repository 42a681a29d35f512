import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import type { RaceDetail, RankingRow } from '../../api/generated';
import { formatElapsedTime, formatPaceWithUnit, joinDetails } from '../../domain/format';
import { getLivePositionChange, hasRankedTime } from '../../domain/rankingRow';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatLastCheckpoint, formatSpokenRow } from '../../i18n/rankingLabels';
import { createThemedStyles, MAX_FIGURE_FONT_SCALE, radius, space } from '../../theme';
import { AppText, BibTag, Column, Icon, Row, Touchable } from '../common';
import { CheckpointBar } from './CheckpointBar';
import { OwnMark } from './OwnMark';
import { PositionPlate } from './PositionPlate';
import { ROW_GAP, useRankingMetrics } from './rankingMetrics';
import { SectionTag } from './SectionTag';

const PINNED_MARGIN = 8;
const PINNED_BORDER_WIDTH = 2;

interface AthleteRowProps {
  race: RaceDetail;
  row: RankingRow;
  isPinned?: boolean;
}

function PositionChange({ change }: { change: number }): ReactElement | null {
  if (change === 0) return null;
  const color = change > 0 ? 'success' : 'danger';
  return (
    <Row gap={1}>
      <Icon name={change > 0 ? 'caret-up' : 'caret-down'} size={11} color={color} />
      <AppText variant="footnote" color={color} maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
        {Math.abs(change)}
      </AppText>
    </Row>
  );
}

function RowResult({ row }: { row: RankingRow }): ReactElement | null {
  const styles = useStyles();
  const units = useUnits();
  if (row.section === 'notStarted') return null;
  if (!hasRankedTime(row)) return <SectionTag section={row.section} />;
  return (
    <Column align="flex-end">
      <AppText variant="metricSm" maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE}>
        {formatElapsedTime(row.timeS)}
      </AppText>
      <AppText variant="footnote" color="textMuted" maxFontSizeMultiplier={MAX_FIGURE_FONT_SCALE} style={styles.pace}>
        {formatPaceWithUnit(row.paceSPerKm, units)}
      </AppText>
    </Column>
  );
}

export const AthleteRow = memo(function AthleteRow({ race, row, isPinned }: AthleteRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const units = useUnits();
  const { rowHeight } = useRankingMetrics();
  const hasLargeText = useHasLargeText();
  const isOwn = row.bib === race.registration?.bib;
  const spokenRow = formatSpokenRow(row, race.checkpoints, units);
  const progressText = row.isManual ? t('ranking.manual') : formatLastCheckpoint(row, race.checkpoints, units);

  return (
    <Touchable
      aria-label={isPinned ? `${t('ranking.ownRow')}: ${spokenRow}` : spokenRow}
      onPress={() => navigation.navigate('AthleteSplits', { raceId: race.id, bib: row.bib })}
      style={[
        styles.row,
        isOwn && styles.own,
        isPinned ? styles.pinned : styles.listed,
        { height: isPinned ? rowHeight + 2 * PINNED_BORDER_WIDTH : rowHeight },
      ]}
    >
      <PositionPlate position={row.position} canWinMedal={hasRankedTime(row)} />
      <BibTag bib={row.bib} />
      <Column flex={1} gap={2} style={styles.athlete}>
        <Row gap={6}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.truncated}>
            {row.name}
          </AppText>
          {isOwn && <OwnMark />}
          <PositionChange change={getLivePositionChange(row)} />
        </Row>
        <Row gap={ROW_GAP}>
          {row.lastCheckpointOrder !== null && !hasLargeText && (
            <CheckpointBar row={row} checkpointCount={race.checkpoints.length} />
          )}
          <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.truncated}>
            {joinDetails(progressText, row.categoryName)}
          </AppText>
        </Row>
      </Column>
      <RowResult row={row} />
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: ROW_GAP },
  listed: { paddingHorizontal: space.gutter, borderBottomWidth: 1, borderColor: colors.borderSubtle },
  own: { backgroundColor: colors.brandTint },
  pinned: {
    margin: PINNED_MARGIN,
    paddingHorizontal: space.gutter - PINNED_MARGIN - PINNED_BORDER_WIDTH,
    borderWidth: PINNED_BORDER_WIDTH,
    borderRadius: radius.control,
    borderColor: colors.brandStroke,
  },
  athlete: { marginLeft: 4 },
  truncated: { flexShrink: 1 },
  pace: { fontVariant: ['tabular-nums'] },
}));
