import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RaceDetail } from '../../api/generated';
import { formatDistanceWithUnit, joinDetails } from '../../domain/format';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { IconDisc, ListCard, ListRow, TextLink } from '../common';
import { CoursePreview } from './CoursePreview';

interface CourseCardProps {
  race: RaceDetail;
  courseDistanceM: number;
  isEditable: boolean;
  onReplaceFile: () => void;
  onChangeLaps: () => void;
  onChangeDistance: () => void;
}

/** The race's course: its map, file and laps, or only its distance. */
export function CourseCard({ race, courseDistanceM, isEditable, ...actions }: CourseCardProps): ReactElement {
  const units = useUnits();
  const { course } = race;
  const distance = formatDistanceWithUnit(courseDistanceM, units);

  if (!course) {
    return (
      <ListCard>
        <ListRow
          leading={<IconDisc icon="globe-outline" tone="success" />}
          title={distance}
          subtitle={t('raceEditor.distance.anyRoute')}
          trailing={
            isEditable && (
              <TextLink
                label={t('raceEditor.change')}
                accessibilityLabel={t('raceEditor.distance.changeLabel')}
                onPress={actions.onChangeDistance}
              />
            )
          }
        />
      </ListCard>
    );
  }

  const lapDistance = formatDistanceWithUnit(courseDistanceM / course.lapCount, units);
  return (
    <ListCard>
      <CoursePreview race={race} style={styles.map} />
      <ListRow
        leading={<IconDisc icon="document-text-outline" tone="success" />}
        title={course.fileName}
        subtitle={joinDetails(distance, t('raceEditor.course.pointCount', { count: course.pointCount }))}
        trailing={
          isEditable && (
            <TextLink
              label={t('raceEditor.course.replace')}
              accessibilityLabel={t('raceEditor.course.replaceLabel')}
              onPress={actions.onReplaceFile}
            />
          )
        }
      />
      {course.isLoop && (
        <ListRow
          leading={<IconDisc icon="repeat" />}
          title={t('common.lapCount', { count: course.lapCount })}
          subtitle={t('raceEditor.laps.loop', { distance: lapDistance })}
          trailing={
            isEditable && (
              <TextLink
                label={t('raceEditor.change')}
                accessibilityLabel={t('raceEditor.laps.changeLabel')}
                onPress={actions.onChangeLaps}
              />
            )
          }
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ map: { height: 186 } });
