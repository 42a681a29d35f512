import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AwardWinner } from '../../api/generated';
import { formatElapsedTime, joinDetails } from '../../domain/format';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { t } from '../../i18n';
import { formatOrdinal, formatSpokenDuration } from '../../i18n/labels';
import { MAX_COMPACT_FONT_SCALE, space, useTheme } from '../../theme';
import { AppText, Column, Icon, ListCard, Row } from '../common';
import { PositionPlate } from '../ranking/PositionPlate';

interface AwardCardProps {
  title: string;
  winners: AwardWinner[];
  isOverall?: boolean;
}

function WinnerRow({ winner, isTied }: { winner: AwardWinner; isTied: boolean }): ReactElement {
  const hasLargeText = useHasLargeText();
  const details = joinDetails(
    t('common.bib', { bib: winner.bib }),
    isTied && t('organizer.awards.tie'),
    winner.isManual && t('ranking.manual'),
  );
  const label = [formatOrdinal(winner.position), winner.name, details, formatSpokenDuration(winner.raceTimeS)].join(
    ', ',
  );

  const time = (
    <AppText variant="metricMd" maxFontSizeMultiplier={1.2}>
      {formatElapsedTime(winner.raceTimeS)}
    </AppText>
  );

  // The name wraps instead of truncating, because it is read aloud.
  return (
    <Row accessible aria-label={label} gap={12} style={styles.row}>
      <PositionPlate position={winner.position} />
      <Column flex={1}>
        <AppText variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.name}>
          {winner.name}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {details}
        </AppText>
        {hasLargeText && time}
      </Column>
      {!hasLargeText && time}
    </Row>
  );
}

export function AwardCard({ title, winners, isOverall = false }: AwardCardProps): ReactElement {
  const { colors } = useTheme();
  const titleColor = isOverall ? 'onBrand' : 'textPrimary';
  return (
    <ListCard role="group" aria-label={title}>
      <Row gap={8} style={[styles.header, { backgroundColor: isOverall ? colors.brand : colors.surfaceInset }]}>
        <AppText role="heading" variant="displaySm" color={titleColor} style={styles.title}>
          {title}
        </AppText>
        <Icon name={isOverall ? 'trophy' : 'ribbon-outline'} color={titleColor} />
      </Row>
      {winners.map((winner) => (
        <WinnerRow
          key={winner.bib}
          winner={winner}
          isTied={winners.some((other) => other !== winner && other.position === winner.position)}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 10, paddingHorizontal: space.cardPadding },
  title: { flex: 1 },
  row: { paddingVertical: 12, paddingHorizontal: space.cardPadding },
  name: { fontSize: 20, lineHeight: 26 },
});
