import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RaceDetail } from '../../api/generated';
import { formatDistanceValue, formatDistanceWithUnit, joinDetails } from '../../domain/format';
import { buildCheckpointMarkers } from '../../domain/mapMarkers';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, radius } from '../../theme';
import { AppText, IconDisc, ListCard, ListRow, Row } from '../common';
import { CourseMap } from '../map/CourseMap';
import { CheckpointStrip } from '../running/CheckpointStrip';

/** The course and its checkpoints, or only the distance for a virtual race without a course. */
export function RaceCourseCard({ race, mapHeight }: { race: RaceDetail; mapHeight: number }): ReactElement | null {
  const styles = useStyles();
  const units = useUnits();
  const { course, courseDistanceM, checkpoints } = race;
  if (courseDistanceM === null) return null;
  const distance = formatDistanceWithUnit(courseDistanceM, units);

  return (
    <ListCard style={styles.card}>
      {course ? (
        <CourseMap
          label={t('races.detail.mapLabel', { distance, count: checkpoints.length })}
          course={course.outline}
          markers={buildCheckpointMarkers(checkpoints)}
          style={{ height: mapHeight }}
        >
          <View style={styles.mapCaption}>
            <AppText variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {joinDetails(distance, course.lapCount > 1 && t('common.lapCount', { count: course.lapCount }))}
            </AppText>
          </View>
        </CourseMap>
      ) : (
        <Row accessible aria-label={distance} align="baseline" justify="center" gap={4} style={styles.distance}>
          <AppText variant="numeralLg">{formatDistanceValue(courseDistanceM, units)}</AppText>
          <AppText variant="displayMd" color="brandText">
            {units}
          </AppText>
        </Row>
      )}
      <View style={styles.strip}>
        <CheckpointStrip checkpoints={checkpoints} />
      </View>
      {race.mode === 'virtual' && (
        <ListRow
          title={t('races.detail.virtualTitle')}
          subtitle={t('races.detail.virtualMessage')}
          leading={<IconDisc icon="globe-outline" tone="brand" />}
        />
      )}
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.panel },
  mapCaption: {
    position: 'absolute',
    top: 12,
    left: 12,
    paddingVertical: 4,
    paddingHorizontal: 8,
    borderRadius: radius.tag,
    backgroundColor: colors.surfaceRaised,
  },
  distance: { paddingVertical: 24, backgroundColor: colors.brandTint },
  strip: { paddingVertical: 10, paddingHorizontal: 4 },
}));
