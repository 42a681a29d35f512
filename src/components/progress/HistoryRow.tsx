import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  formatDistanceWithUnit,
  formatElapsedTime,
  formatPaceWithUnit,
  joinDetails,
  joinSpokenParts,
} from '../../domain/format';
import { getHeadlineFigures, getLocalStart } from '../../domain/runSummary';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useUnits } from '../../hooks/useProfile';
import type { HistoryEntry } from '../../hooks/useRunHistory';
import { t } from '../../i18n';
import { formatSpokenDuration } from '../../i18n/labels';
import { formatRaceResult, formatRunDate } from '../../i18n/progressLabels';
import { createThemedStyles, radius, space } from '../../theme';
import { AppText, Column, type IconName, StatusTag, Touchable } from '../common';
import { RouteThumbnail } from '../map/RouteThumbnail';

const UPLOAD_TONES = { waiting: 'warning', refused: 'danger' } as const;

function getFallbackIcon({ race, source }: HistoryEntry['run']): IconName {
  if (race) return 'flag-outline';
  return source === 'import' ? 'watch-outline' : 'stopwatch-outline';
}

interface HistoryRowProps extends HistoryEntry {
  today: string;
  /** By the phone's clock, because `run` can be older than the expiry. */
  isTrackExpired: boolean;
  isFirst: boolean;
  isLast: boolean;
}

/** One run. Each row draws its own part of the card, because a virtualized list has no view around its rows. */
export const HistoryRow = memo(function HistoryRow({
  run,
  title,
  uploadStatus,
  today,
  isTrackExpired,
  isFirst,
  isLast,
}: HistoryRowProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const units = useUnits();
  const hasLargeText = useHasLargeText();
  const { distanceM, timeS, paceSPerKm } = getHeadlineFigures(run);
  const date = formatRunDate(getLocalStart(run), today);
  const result = run.race && formatRaceResult(run.race);
  const distance = formatDistanceWithUnit(distanceM, units);
  const pace = formatPaceWithUnit(paceSPerKm, units);
  const uploadTag = uploadStatus && {
    tone: UPLOAD_TONES[uploadStatus],
    label: t(`progress.history.uploadStatuses.${uploadStatus}`),
  };
  const spokenLabel = joinSpokenParts(
    title,
    uploadTag?.label,
    date,
    result,
    distance,
    formatSpokenDuration(timeS),
    pace,
  );

  return (
    <View style={[styles.frame, isFirst && styles.firstFrame, isLast && styles.lastFrame]}>
      <Touchable
        aria-label={spokenLabel}
        onPress={() => navigation.navigate('RunSummary', { runId: run.id })}
        style={hasLargeText ? styles.stackedRow : styles.row}
      >
        {!hasLargeText && (
          <RouteThumbnail segments={isTrackExpired ? [] : run.thumbnail} fallbackIcon={getFallbackIcon(run)} />
        )}
        <Column flex={hasLargeText ? undefined : 1} gap={2}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(date, result, formatElapsedTime(timeS))}
          </AppText>
          {uploadTag && (
            <View style={styles.tag}>
              <StatusTag {...uploadTag} />
            </View>
          )}
        </Column>
        <Column align={hasLargeText ? 'flex-start' : 'flex-end'}>
          <AppText variant="metricSm">{distance}</AppText>
          <AppText variant="footnote" color="textMuted">
            {pace}
          </AppText>
        </Column>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  frame: { borderWidth: 1, borderTopWidth: 0, borderColor: colors.borderSubtle, backgroundColor: colors.surfaceRaised },
  firstFrame: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastFrame: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8, paddingRight: space.cardPadding },
  stackedRow: { gap: 4, padding: space.cardPadding },
  tag: { alignSelf: 'flex-start', marginTop: 2 },
}));
