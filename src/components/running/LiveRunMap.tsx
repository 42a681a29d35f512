import { type ReactElement, useState } from 'react';

import { buildCheckpointMarkers, type MapMarker } from '../../domain/mapMarkers';
import { useRunStore } from '../../hooks/useRunStore';
import { t } from '../../i18n';
import type { ActiveRun, RunStoreState } from '../../stores/runStore';
import { createThemedStyles, darkColors, MAX_COMPACT_FONT_SCALE, radius } from '../../theme';
import { AppText, Icon, Row } from '../common';
import { CourseMap } from '../map/CourseMap';

// Each change of a line rebuilds the whole native polyline.
const REDRAW_INTERVAL_MS = 3000;

/** Returns a selector that keeps its result until the run has a point REDRAW_INTERVAL_MS newer. */
function createThrottledRunSelector(): (state: RunStoreState) => ActiveRun | null {
  let drawnRun: ActiveRun | null = null;
  return ({ activeRun }) => {
    const redrawTimeMs = drawnRun?.position ? drawnRun.lastPointTimeMs + REDRAW_INTERVAL_MS : 0;
    if (activeRun && activeRun.lastPointTimeMs >= redrawTimeMs) drawnRun = activeRun;
    return drawnRun;
  };
}

function buildStartMarkers({ segments, position }: ActiveRun): MapMarker[] {
  const start = segments[0]?.[0] ?? position;
  return buildCheckpointMarkers(start ? [start] : []);
}

export function LiveRunMap({ isPaused, isGpsLost }: { isPaused: boolean; isGpsLost: boolean }): ReactElement | null {
  const styles = useStyles();
  const [selectRun] = useState(createThrottledRunSelector);
  const run = useRunStore(selectRun);
  const passageTimesS = useRunStore(({ activeRun }) => activeRun?.standing?.passageTimesS);
  if (!run) return null;
  const liveRace = run.target.kind === 'race' && run.target.race.mode === 'live' ? run.target.race : null;

  return (
    <CourseMap
      isInteractive
      label={t('run.live.mapLabel')}
      course={liveRace?.outline}
      track={run.segments}
      markers={liveRace ? buildCheckpointMarkers(liveRace.checkpoints, passageTimesS ?? []) : buildStartMarkers(run)}
      position={run.position}
      isPositionStale={isPaused || isGpsLost}
      style={styles.map}
    >
      {isPaused && (
        <Row gap={6} style={styles.pausedTag}>
          <Icon name="pause" size={14} color="onBrand" />
          <AppText variant="captionStrong" color="onBrand" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('run.live.paused')}
          </AppText>
        </Row>
      )}
    </CourseMap>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { flexGrow: 1, minHeight: 72, borderRadius: radius.panel, borderWidth: 1, borderColor: colors.borderSubtle },
  pausedTag: {
    position: 'absolute',
    top: 12,
    left: 12,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    // The light theme's warning is a text color, too dark for a fill.
    backgroundColor: darkColors.warning,
  },
}));
