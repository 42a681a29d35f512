import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AcquisitionState } from '../../domain/acquisitionState';
import { formatDateTime } from '../../domain/dates';
import { formatNearDistance } from '../../domain/nearDistance';
import type { RaceFacts } from '../../domain/runTarget';
import { MAX_ACCURACY_M } from '../../domain/trackFilter';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import type { Acquisition } from '../../stores/runStore';
import { radius, toneTokens, useTheme } from '../../theme';
import { AppText, Icon, Row, StateText } from '../common';
import { AccuracyGauge } from './AccuracyGauge';

const MIN_GAUGE_SIZE = 232;
const MAX_GAUGE_SIZE = 312;

interface AcquisitionStatusProps {
  acquisition: Acquisition;
  state: AcquisitionState;
  hasBackgroundLocation: boolean;
}

function StartLineTag({ race, distanceM }: { race: RaceFacts; distanceM: number }): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  const isAtLine = distanceM <= (race.checkpoints[0]?.radiusM ?? 0);
  const { foreground, background } = toneTokens[isAtLine ? 'success' : 'warning'];
  return (
    <Row gap={6} style={[styles.startLineTag, { backgroundColor: colors[background] }]}>
      <Icon name="flag" size={14} color={foreground} />
      <AppText variant="captionStrong" color={foreground} style={styles.startLineText}>
        {isAtLine
          ? t('run.gps.atStartLine')
          : t('run.gps.startLineDistance', { distance: formatNearDistance(distanceM, units) })}
      </AppText>
    </Row>
  );
}

function describeReadyState(race: RaceFacts | null, hasBackgroundLocation: boolean): string {
  if (race?.mode === 'live') return t('run.gps.states.ready.liveRace');
  return t(hasBackgroundLocation ? 'run.gps.states.ready.canLock' : 'run.gps.states.ready.cannotLock');
}

/** The gauge, and what the runner should do next. */
export function AcquisitionStatus({ acquisition, state, hasBackgroundLocation }: AcquisitionStatusProps): ReactElement {
  const { target, accuracyM, isReady, startLineDistanceM } = acquisition;
  const { width, height, onLayout } = useLayoutSize();
  const gaugeSize = Math.max(MIN_GAUGE_SIZE, Math.min(width, height));
  const race = target.kind === 'race' ? target.race : null;
  const title = t(`run.gps.states.${state}.title`, {
    time: race ? formatDateTime(new Date(race.windowStart), 'time') : '',
  });
  const message =
    state === 'ready'
      ? describeReadyState(race, hasBackgroundLocation)
      : t(`run.gps.states.${state}.message`, { meters: MAX_ACCURACY_M });
  useAnnouncement(title);

  return (
    <>
      <View onLayout={onLayout} style={styles.gaugeArea}>
        <View style={styles.gauge}>
          <AccuracyGauge accuracyM={accuracyM} isReady={isReady} size={gaugeSize} />
        </View>
      </View>
      <View style={styles.text}>
        <StateText title={title} message={message} />
      </View>
      {race && isReady && startLineDistanceM !== null && <StartLineTag race={race} distanceM={startLineDistanceM} />}
    </>
  );
}

const styles = StyleSheet.create({
  gaugeArea: {
    flexGrow: 1,
    minHeight: MIN_GAUGE_SIZE,
    maxHeight: MAX_GAUGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Out of the flow, so that the gauge's size does not feed back into the measured area.
  gauge: { position: 'absolute' },
  text: { alignSelf: 'center', maxWidth: 320 },
  startLineTag: { alignSelf: 'center', minHeight: 30, paddingHorizontal: 14, borderRadius: radius.pill },
  startLineText: { flexShrink: 1 },
});
