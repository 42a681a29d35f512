import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatElapsedTime, formatPaceValue, UNKNOWN_VALUE_TEXT } from '../../domain/format';
import { calculateMovingTimeS } from '../../domain/runTimeline';
import { calculatePaceSPerKm } from '../../domain/units';
import { useUnits } from '../../hooks/useProfile';
import { useRunStore } from '../../hooks/useRunStore';
import { t } from '../../i18n';
import { formatSpokenDuration } from '../../i18n/labels';
import { type ColorToken, createThemedStyles, MAX_COMPACT_FONT_SCALE } from '../../theme';
import { AppText, Column, Row } from '../common';

// Well under a second, so that the clock never appears to skip one.
const CLOCK_REFRESH_INTERVAL_MS = 100;
const SECONDS_PER_HOUR = 3600;
const VALUE_FIT_LENGTH = 5.6;

interface LiveMetricProps {
  label: string;
  value: string;
  unit: string;
  spokenValue?: string;
  color?: ColorToken;
}

function LiveMetric({ label, value, unit, spokenValue = `${value} ${unit}`, color }: LiveMetricProps): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible aria-label={`${label} ${spokenValue}`} flex={1} align="center">
      <AppText variant="label" color="textMuted" align="center" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </AppText>
      <AppText
        variant="metricLg"
        color={color}
        fitLength={VALUE_FIT_LENGTH}
        style={value === UNKNOWN_VALUE_TEXT && styles.unknownValue}
      >
        {value}
      </AppText>
      <AppText variant="footnote" color="textMuted" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {unit}
      </AppText>
    </Column>
  );
}

export function LiveMetrics({ isPaused, isGpsLost }: { isPaused: boolean; isGpsLost: boolean }): ReactElement {
  const styles = useStyles();
  const units = useUnits();
  const distanceM = useRunStore(({ activeRun }) => activeRun?.distanceM ?? 0);
  const currentPaceSPerKm = useRunStore(({ activeRun }) => (isGpsLost ? null : activeRun?.currentPaceSPerKm));
  const movingTimeS = useRunStore(
    ({ activeRun }, nowMs) => (activeRun ? calculateMovingTimeS(activeRun, nowMs) : 0),
    CLOCK_REFRESH_INTERVAL_MS,
  );
  const paceUnit = t('common.splits.unit', { units });

  return (
    <Row align="flex-end">
      <LiveMetric
        label={t('run.live.movingTime')}
        value={formatElapsedTime(movingTimeS)}
        unit={t(movingTimeS < SECONDS_PER_HOUR ? 'run.live.minutesUnit' : 'run.live.hoursUnit')}
        spokenValue={formatSpokenDuration(movingTimeS)}
        color={isPaused ? 'warning' : 'textPrimary'}
      />
      <View style={styles.separator} />
      <LiveMetric label={t('run.live.currentPace')} value={formatPaceValue(currentPaceSPerKm, units)} unit={paceUnit} />
      <View style={styles.separator} />
      <LiveMetric
        label={t('run.live.averagePace')}
        value={formatPaceValue(calculatePaceSPerKm(movingTimeS, distanceM), units)}
        unit={paceUnit}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separator: { alignSelf: 'center', width: 1, height: 52, backgroundColor: colors.borderSubtle },
  unknownValue: { letterSpacing: 4 },
}));
