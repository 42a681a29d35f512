import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { RunListItem, RunRace, Units } from '../../api/generated';
import { formatDistanceValue, formatElapsedTime, joinDetails } from '../../domain/format';
import { getRaceOutcome, type RaceOutcome } from '../../domain/runSummary';
import { useProfile } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatStanding } from '../../i18n/labels';
import { type ColorToken, radius, useTheme } from '../../theme';
import { AppText, Column, Row } from '../common';
import { Checkerboard } from './Checkerboard';

const FLAG_CELL_SIZE = 16;
// The window's width that the gutters, the padding and the flag or the unit leave to the numeral.
const RESERVED_WIDTH = 128;
const NUMERAL_CHARACTER_WIDTH = 52;

type HeadlineRace = Omit<RunRace, 'registrationId'>;

/** The fields that a summary and a history item have in common. */
type HeadlineRun = Omit<RunListItem, 'thumbnail' | 'race'> & { race: HeadlineRace | null };

interface CardColors {
  background: ColorToken;
  label: ColorToken;
  text: ColorToken;
}

const OUTCOME_COLORS: Record<RaceOutcome, CardColors> = {
  finished: { background: 'brand', label: 'onBrand', text: 'onBrand' },
  underReview: { background: 'warningTint', label: 'warning', text: 'textPrimary' },
  dq: { background: 'dangerTint', label: 'danger', text: 'textPrimary' },
  dnf: { background: 'surfaceInset', label: 'textMuted', text: 'textPrimary' },
  pending: { background: 'surfaceInset', label: 'textMuted', text: 'textPrimary' },
};

interface CardText {
  label: string;
  numeral: string;
  unit?: string;
  caption: string;
}

function describeTime({ raceTimeS, isManual }: HeadlineRace): string {
  if (raceTimeS === null) return t('summary.card.movingTime');
  return t(isManual ? 'summary.card.manualTime' : 'summary.card.raceTime');
}

function describeRaceRun(race: HeadlineRace, movingTimeS: number): CardText {
  return {
    label: joinDetails(t(`summary.outcomes.${getRaceOutcome(race)}`), race.name),
    numeral: formatElapsedTime(race.raceTimeS ?? movingTimeS),
    caption: joinDetails(describeTime(race), formatStanding(race), t('common.bib', { bib: race.bib })),
  };
}

function describeOtherRun(run: HeadlineRun, displayName: string, units: Units): CardText {
  const kindText = run.source === 'import' ? t('summary.card.workout') : t(`run.kinds.${run.kind}`);
  return {
    label: joinDetails(kindText, run.challengeName),
    numeral: formatDistanceValue(run.distanceM, units),
    unit: units,
    caption: joinDetails(t('summary.metrics.distance'), displayName),
  };
}

/** The headline of a run: its time in a race, and otherwise its distance. */
export function FinishCard({ run }: { run: HeadlineRun }): ReactElement {
  const { colors } = useTheme();
  const { displayName, units } = useProfile();
  const fitLength = (useWindowDimensions().width - RESERVED_WIDTH) / NUMERAL_CHARACTER_WIDTH;
  const { race } = run;
  const tokens = OUTCOME_COLORS[race ? getRaceOutcome(race) : 'finished'];
  const text = race ? describeRaceRun(race, run.movingTimeS) : describeOtherRun(run, displayName, units);

  return (
    <Row accessible align="stretch" style={[styles.card, { backgroundColor: colors[tokens.background] }]}>
      <Column flex={1} style={styles.content}>
        <AppText variant="label" color={tokens.label} numberOfLines={2} style={styles.label}>
          {text.label}
        </AppText>
        <Row align="baseline">
          <AppText variant="numeralXl" color={tokens.text} fitLength={fitLength} style={styles.numeral}>
            {text.numeral}
          </AppText>
          {text.unit ? (
            <AppText variant="metricMd" color={tokens.text} maxFontSizeMultiplier={1.2}>
              {text.unit}
            </AppText>
          ) : null}
        </Row>
        <AppText variant="captionStrong" color={tokens.text}>
          {text.caption}
        </AppText>
      </Column>
      {race?.status === 'finished' && (
        <Checkerboard cellSize={FLAG_CELL_SIZE} color={colors[tokens.label]} style={styles.flag} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.panel, overflow: 'hidden' },
  content: { paddingVertical: 16, paddingLeft: 20, paddingRight: 8 },
  label: { marginRight: 12 },
  numeral: { flexShrink: 1 },
  flag: { width: 3 * FLAG_CELL_SIZE },
});
