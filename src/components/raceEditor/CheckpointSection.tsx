import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { RaceCheckpoint, RaceDetail } from '../../api/generated';
import { formatDistanceWithUnit, joinDetails } from '../../domain/format';
import { getMarkerKind } from '../../domain/mapMarkers';
import { formatNearDistance } from '../../domain/nearDistance';
import { isMovableCheckpoint } from '../../domain/raceEditing';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatCheckpointName } from '../../i18n/labels';
import { AppText, ListCard, Row, SectionHeader, TextLink } from '../common';
import { CheckpointIcon } from '../map/CheckpointIcon';
import { CheckpointSheet } from './CheckpointSheet';
import { EditableRow } from './EditableRow';

interface CheckpointSectionProps {
  race: RaceDetail;
  courseDistanceM: number;
  isEditable: boolean;
}

export function CheckpointSection({ race, courseDistanceM, isEditable }: CheckpointSectionProps): ReactElement {
  const units = useUnits();
  const [selection, setSelection] = useState<RaceCheckpoint | 'new' | null>(null);
  const { checkpoints } = race;
  const hasRadius = race.mode === 'live';

  function renderRow(checkpoint: RaceCheckpoint): ReactElement {
    const { id, order, distanceFromStartM, radiusM } = checkpoint;
    const name = formatCheckpointName(checkpoints, order, units);
    const details = joinDetails(
      formatDistanceWithUnit(distanceFromStartM, units),
      hasRadius && t('raceEditor.checkpoints.radiusValue', { radius: formatNearDistance(radiusM, units) }),
    );
    const canEdit = isEditable && (hasRadius || isMovableCheckpoint(race, checkpoint));
    return (
      <EditableRow key={id} label={`${name}, ${details}`} onEdit={canEdit ? () => setSelection(checkpoint) : undefined}>
        <Row gap={10} style={styles.name}>
          <CheckpointIcon kind={getMarkerKind(order, checkpoints.length - 1)} order={order} />
          <AppText variant="bodyStrong">{name}</AppText>
        </Row>
        <AppText variant="caption" color="textMuted" style={styles.details}>
          {details}
        </AppText>
      </EditableRow>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('common.checkpointCount', { count: checkpoints.length })}
        action={
          isEditable && (
            <TextLink
              icon="add"
              label={t('raceEditor.add')}
              accessibilityLabel={t('raceEditor.checkpoints.add')}
              onPress={() => setSelection('new')}
            />
          )
        }
      />
      <ListCard>{checkpoints.map(renderRow)}</ListCard>
      {selection && (
        <CheckpointSheet
          race={race}
          courseDistanceM={courseDistanceM}
          checkpoint={selection === 'new' ? undefined : selection}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1 },
  details: { fontVariant: ['tabular-nums'] },
});
