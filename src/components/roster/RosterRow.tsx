import { differenceInMinutes } from 'date-fns';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RaceCheckpoint, RosterEntry } from '../../api/generated';
import { formatElapsedTime, joinDetails } from '../../domain/format';
import { getRosterStatus, type RosterStatus } from '../../domain/roster';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatCheckpointName } from '../../i18n/labels';
import { space, type Tone } from '../../theme';
import { AppText, BibTag, Column, Icon, Row, StatusTag, Touchable } from '../common';

const UPLOAD_AGE_REFRESH_MS = 15_000;
// A phone in a race uploads every 10 s, so this age means no signal or no battery.
const STALE_UPLOAD_AGE_MINUTES = 2;

const STATUS_TONES: Record<RosterStatus, Tone> = {
  review: 'warning',
  started: 'brand',
  finished: 'success',
  dnf: 'neutral',
  dq: 'danger',
  registered: 'neutral',
};

export interface RosterRowProps {
  entry: RosterEntry;
  checkpoints: RaceCheckpoint[];
  onOpenMenu: (bib: number) => void;
}

function formatUploadAge(minutes: number): string {
  if (minutes < 1) return t('organizer.roster.seenNow');
  if (minutes < 60) return t('organizer.roster.seenMinutesAgo', { minutes });
  return t('organizer.roster.seenHoursAgo', { hours: Math.floor(minutes / 60) });
}

function describeResult(entry: RosterEntry, checkpoint: string | null): string | null {
  if (entry.dqReason) return entry.dqReason;
  if (entry.raceTimeS != null) {
    return joinDetails(formatElapsedTime(entry.raceTimeS), entry.manualTimeReason && t('ranking.manual'));
  }
  if (checkpoint) return t('organizer.roster.lastAt', { checkpoint });
  return entry.isGuest ? t('organizer.roster.noPhone') : null;
}

function LastUploadCaption({
  checkpoint,
  uploadedAt,
}: {
  checkpoint: string | null;
  uploadedAt: string;
}): ReactElement {
  const ageMinutes = differenceInMinutes(useCurrentTimeMs(UPLOAD_AGE_REFRESH_MS), uploadedAt);
  return (
    <AppText variant="caption" color={ageMinutes >= STALE_UPLOAD_AGE_MINUTES ? 'warning' : 'textMuted'}>
      {joinDetails(checkpoint, formatUploadAge(ageMinutes))}
    </AppText>
  );
}

export const RosterRow = memo(function RosterRow({ entry, checkpoints, onOpenMenu }: RosterRowProps): ReactElement {
  const units = useUnits();
  const hasLargeText = useHasLargeText();
  const status = getRosterStatus(entry);
  const statusTag = <StatusTag tone={STATUS_TONES[status]} label={t(`organizer.roster.statuses.${status}`)} />;
  const checkpoint =
    entry.lastCheckpointOrder == null ? null : formatCheckpointName(checkpoints, entry.lastCheckpointOrder, units);

  return (
    <Touchable onPress={() => onOpenMenu(entry.bib)} style={styles.row}>
      <BibTag bib={entry.bib} />
      <Column flex={1} gap={1}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {entry.name}
        </AppText>
        {entry.lastUploadAt ? (
          <LastUploadCaption checkpoint={checkpoint} uploadedAt={entry.lastUploadAt} />
        ) : (
          <AppText variant="caption" color="textMuted" numberOfLines={status === 'dq' ? 1 : undefined}>
            {joinDetails(entry.categoryName, describeResult(entry, checkpoint))}
          </AppText>
        )}
        {hasLargeText && <Row>{statusTag}</Row>}
      </Column>
      <Row gap={8}>
        {!hasLargeText && statusTag}
        <Icon name="ellipsis-vertical" size={18} color="textMuted" />
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 59,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 8,
    paddingLeft: space.cardPadding,
    paddingRight: 8,
  },
});
