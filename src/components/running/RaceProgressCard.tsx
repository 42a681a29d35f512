import type { ReactElement } from 'react';

import type { Units } from '../../api/generated';
import type { RaceStanding } from '../../domain/checkpointEstimate';
import type { PassageTimesS } from '../../domain/checkpoints';
import { formatElapsedTime } from '../../domain/format';
import { formatNearDistanceParts } from '../../domain/nearDistance';
import type { RaceFacts } from '../../domain/runTarget';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useUnits } from '../../hooks/useProfile';
import { useRunStore } from '../../hooks/useRunStore';
import { t } from '../../i18n';
import { formatCheckpointName, formatSpokenDuration } from '../../i18n/labels';
import { createThemedStyles, radius, space, useTheme } from '../../theme';
import { AppText, Card, Column, Row } from '../common';
import { Checkerboard } from './Checkerboard';
import { CheckpointStrip } from './CheckpointStrip';

const FLAG_CELL_SIZE = 15;

function describeLastPassage(race: RaceFacts, passageTimesS: PassageTimesS, units: Units): string | null {
  const timeS = passageTimesS.at(-1);
  // The start passage is at 0 s, and is not announced.
  if (!timeS) return null;
  const checkpoint = formatCheckpointName(race.checkpoints, passageTimesS.length - 1, units);
  return t('run.live.announcements.passage', { checkpoint, time: formatSpokenDuration(timeS) });
}

function describeFinish({ status, isCounted, isUnderReview, isManual }: RaceStanding): string {
  if (status === 'dq') return t('summary.outcomes.dq');
  if (isManual) return t('races.result.manual');
  if (!isCounted) return t('run.live.raceFinished.notCounted');
  return t(isUnderReview ? 'run.live.raceFinished.underReview' : 'run.live.raceFinished.counted');
}

function FinishPassageCard({ standing }: { standing: RaceStanding }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row accessible align="stretch" style={styles.finishCard}>
      <Column flex={1} style={styles.finishContent}>
        <AppText variant="label" color="onBrand">
          {t('run.live.raceFinished.title')}
        </AppText>
        <AppText variant="numeralMd" color="onBrand">
          {formatElapsedTime(standing.raceTimeS ?? standing.passageTimesS.at(-1) ?? 0)}
        </AppText>
        <AppText variant="captionStrong" color="onBrand">
          {describeFinish(standing)}
        </AppText>
      </Column>
      <Checkerboard cellSize={FLAG_CELL_SIZE} color={colors.onBrand} style={styles.flag} />
    </Row>
  );
}

/** The next checkpoint, or the race time after the finish passage. */
export function RaceProgressCard({ race }: { race: RaceFacts }): ReactElement | null {
  const styles = useStyles();
  const units = useUnits();
  const standing = useRunStore(({ activeRun }) => activeRun?.standing ?? null);
  const nextCheckpoint = useRunStore(({ activeRun }) => activeRun?.nextCheckpoint);
  const passageTimesS = standing?.passageTimesS ?? [];
  useAnnouncement(describeLastPassage(race, passageTimesS, units));

  if (!nextCheckpoint) return standing && <FinishPassageCard standing={standing} />;
  const name = formatCheckpointName(race.checkpoints, nextCheckpoint.order, units);
  const { value, unit } = formatNearDistanceParts(nextCheckpoint.remainingM, units);
  return (
    <Card style={styles.card}>
      <Row
        accessible
        aria-label={`${t('run.live.nextCheckpoint')} ${name}, ${value} ${unit}`}
        align="baseline"
        style={styles.heading}
      >
        <AppText variant="label" color="textMuted">
          {t('run.live.nextCheckpoint')}
        </AppText>
        <AppText variant="bodyStrong">{name}</AppText>
        <Row gap={4} align="baseline" style={styles.remaining}>
          <AppText variant="metricMd" color="brandText">
            {value}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {unit}
          </AppText>
        </Row>
      </Row>
      <CheckpointStrip checkpoints={race.checkpoints} passageTimesS={passageTimesS} nextCheckpoint={nextCheckpoint} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6, paddingTop: 10, paddingBottom: 12, paddingHorizontal: 4 },
  heading: { flexWrap: 'wrap', columnGap: 8, paddingHorizontal: 12 },
  remaining: { marginLeft: 'auto' },
  finishCard: {
    minHeight: 7 * FLAG_CELL_SIZE,
    borderRadius: radius.card,
    backgroundColor: colors.brand,
    overflow: 'hidden',
  },
  finishContent: { justifyContent: 'center', paddingVertical: 8, paddingLeft: space.cardPadding },
  flag: { width: 3 * FLAG_CELL_SIZE },
}));
