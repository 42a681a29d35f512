import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { RaceDetail } from '../../api/generated';
import { formatDistanceWithUnit } from '../../domain/format';
import { buildCheckpointMarkers } from '../../domain/mapMarkers';
import { locateOnOutline } from '../../domain/raceEditing';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { CourseMap } from '../map/CourseMap';

interface CoursePreviewProps {
  race: RaceDetail;
  /** Drawn as a dot on the course. */
  highlightedDistanceM?: number;
  /** The order of the checkpoint that the dot replaces. */
  hiddenOrder?: number;
  style: StyleProp<ViewStyle>;
}

export function CoursePreview({
  race,
  highlightedDistanceM,
  hiddenOrder,
  style,
}: CoursePreviewProps): ReactElement | null {
  const units = useUnits();
  const { course, courseDistanceM, checkpoints } = race;
  if (!course || courseDistanceM === null) return null;

  const lapDistanceM = courseDistanceM / course.lapCount;
  const markers = buildCheckpointMarkers(checkpoints).filter(({ order }) => order !== hiddenOrder);
  const position =
    highlightedDistanceM === undefined ? null : locateOnOutline(course.outline, highlightedDistanceM / lapDistanceM);
  const label = t('raceEditor.course.map', { distance: formatDistanceWithUnit(courseDistanceM, units) });

  return <CourseMap label={label} course={course.outline} markers={markers} position={position} style={style} />;
}
