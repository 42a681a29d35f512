import type { ReactElement } from 'react';

import type { ChallengeDetail, LeaderboardRow } from '../../api/generated';
import { calculateCompletedFraction } from '../../domain/challenges';
import { formatDistanceWithUnit, joinSpokenParts } from '../../domain/format';
import { METERS_PER_UNIT } from '../../domain/units';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatOrdinal } from '../../i18n/labels';
import { createThemedStyles, space } from '../../theme';
import { AppText, Column, Icon, ProgressBar, Row, SectionHeader } from '../common';
import { OwnMark } from '../ranking/OwnMark';
import { PositionPlate } from '../ranking/PositionPlate';
import { ExpandableListCard } from './ExpandableListCard';

const COLLAPSED_ROW_COUNT = 5;

function MemberRow({ row, targetKm }: { row: LeaderboardRow; targetKm: number }): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const distance = formatDistanceWithUnit(row.accumulatedKm * METERS_PER_UNIT.km, useUnits());
  const fraction = calculateCompletedFraction({ targetKm, accumulatedKm: row.accumulatedKm });
  const isCompleted = fraction === 1;
  const spokenLabel = joinSpokenParts(
    row.position !== null && formatOrdinal(row.position),
    row.name,
    row.isOwn && t('ranking.you'),
    distance,
    isCompleted && t('challenges.progress.reached'),
  );

  return (
    <Row accessible aria-label={spokenLabel} gap={12} style={[styles.row, row.isOwn && styles.ownRow]}>
      <PositionPlate position={row.position} />
      <Column flex={1} gap={6}>
        <Row gap={6}>
          <AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
            {row.name}
          </AppText>
          {row.isOwn && <OwnMark />}
          {isCompleted && <Icon name="checkmark-circle" size={16} color="success" />}
        </Row>
        <ProgressBar label={distance} fraction={fraction} height={4} color={isCompleted ? 'success' : 'brandStroke'} />
        {hasLargeText && <AppText variant="metricSm">{distance}</AppText>}
      </Column>
      {!hasLargeText && (
        <AppText variant="metricSm" align="right" style={styles.distance}>
          {distance}
        </AppText>
      )}
    </Row>
  );
}

export function Leaderboard({ challenge }: { challenge: ChallengeDetail }): ReactElement {
  const { leaderboard, memberCount, targetKm } = challenge;
  const ownPosition = leaderboard.find(({ isOwn }) => isOwn)?.position;
  const caption = ownPosition
    ? t('challenges.leaderboard.ownPosition', { position: formatOrdinal(ownPosition), count: memberCount })
    : undefined;

  return (
    <>
      <SectionHeader title={t('challenges.leaderboard.title')} caption={caption} />
      <ExpandableListCard
        items={leaderboard}
        isAlwaysVisible={(row, index) => index < COLLAPSED_ROW_COUNT || row.isOwn}
        renderItem={(row) => <MemberRow row={row} targetKm={targetKm} />}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 56, paddingVertical: 8, paddingLeft: 12, paddingRight: space.cardPadding },
  ownRow: { backgroundColor: colors.brandTint },
  name: { flexShrink: 1 },
  // Gives the bars of all rows the same length.
  distance: { minWidth: 88 },
}));
