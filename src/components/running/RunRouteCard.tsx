import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistanceWithUnit } from '../../domain/format';
import { buildSummaryMarkers, type SummaryRun } from '../../domain/runSummary';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { radius } from '../../theme';
import { AppText, Column, Icon, ListCard } from '../common';
import { CourseMap } from '../map/CourseMap';
import { CheckpointStrip } from './CheckpointStrip';

const BLANK_MAP_ICONS = {
  expired: 'time-outline',
  empty: 'locate-outline',
  unavailable: 'cloud-offline-outline',
} as const;

function BlankMap({ cause }: { cause: keyof typeof BLANK_MAP_ICONS }): ReactElement {
  const title = t(`summary.map.${cause}.title`);
  return (
    <CourseMap label={title} style={styles.blankMap}>
      <Column gap={4} align="center">
        <Icon name={BLANK_MAP_ICONS[cause]} size={26} color="textMuted" />
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" align="center">
          {t(`summary.map.${cause}.message`)}
        </AppText>
      </Column>
    </CourseMap>
  );
}

export function UnavailableRouteCard(): ReactElement {
  return (
    <ListCard style={styles.card}>
      <BlankMap cause="unavailable" />
    </ListCard>
  );
}

export function RunRouteCard({ run }: { run: SummaryRun }): ReactElement {
  const units = useUnits();
  return (
    <ListCard style={styles.card}>
      {run.segments.length > 0 ? (
        <CourseMap
          label={t('summary.map.label', { distance: formatDistanceWithUnit(run.distanceM, units) })}
          track={run.segments}
          markers={buildSummaryMarkers(run)}
          style={styles.map}
        />
      ) : (
        <BlankMap cause={run.isTrackExpired ? 'expired' : 'empty'} />
      )}
      {run.race && run.race.passageTimesS.length > 0 && (
        <View style={styles.strip}>
          <CheckpointStrip checkpoints={run.race.checkpoints} passageTimesS={run.race.passageTimesS} />
        </View>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.panel },
  map: { height: 222 },
  blankMap: { minHeight: 132, justifyContent: 'center', padding: 16 },
  strip: { paddingVertical: 10, paddingHorizontal: 4 },
});
