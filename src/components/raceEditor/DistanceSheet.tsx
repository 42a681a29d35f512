import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { RaceDetail, Units } from '../../api/generated';
import { setVirtualDistanceMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zVirtualDistance } from '../../api/generated/zod.gen';
import { formatDistanceValue, formatShortDistance } from '../../domain/format';
import { parseDistanceM } from '../../domain/raceEditing';
import { METERS_PER_UNIT } from '../../domain/units';
import { useUnits } from '../../hooks/useProfile';
import { useRaceMutation } from '../../hooks/useRaceMutation';
import { t } from '../../i18n';
import { ChoiceChip, FormSheet, FormTextField, Row } from '../common';
import { buildParsedField } from '../common/formFields';

const PRESETS = [
  { id: 'fiveK', distanceM: 5000 },
  { id: 'tenK', distanceM: 10_000 },
  { id: 'halfMarathon', distanceM: 21_097.5 },
  { id: 'marathon', distanceM: 42_195 },
] as const;

const distanceRule = zVirtualDistance.shape.courseDistanceM;

function formatRangeError(units: Units): string {
  return t('raceEditor.distance.invalid', {
    min: (Number(distanceRule.minValue) / METERS_PER_UNIT[units]).toFixed(1),
    max: formatShortDistance(Number(distanceRule.maxValue), units),
  });
}

/** Sets the distance of a virtual race that has no course file. */
export function DistanceSheet({ race, onClose }: { race: RaceDetail; onClose: () => void }): ReactElement {
  const units = useUnits();
  const initialDistanceM = race.courseDistanceM ?? PRESETS[0].distanceM;

  function parseText(text: string): number | null {
    return parseDistanceM(text, units, [...PRESETS.map(({ distanceM }) => distanceM), initialDistanceM]);
  }

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ courseDistanceM: buildParsedField(parseText, distanceRule, formatRangeError(units)) }),
    ),
    defaultValues: { courseDistanceM: formatDistanceValue(initialDistanceM, units) },
  });
  const { value: distanceText, onChange: setDistanceText } = useController({ control, name: 'courseDistanceM' }).field;
  const save = useRaceMutation(setVirtualDistanceMutation());

  const submitDistance = handleSubmit((body) => {
    // Saving generates the checkpoints again, which would undo the organizer's edits.
    if (!race.course && body.courseDistanceM === race.courseDistanceM) onClose();
    else save.mutate({ path: { race_id: race.id }, body }, { onSuccess: onClose });
  });

  return (
    <FormSheet
      title={t('raceEditor.distance.title')}
      saveHint={race.courseDistanceM === null ? undefined : t('raceEditor.checkpoints.resetHint')}
      hasUnsavedChanges={formState.isDirty}
      isSaving={save.isPending}
      error={save.error}
      onSave={submitDistance}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="courseDistanceM"
        label={t('raceEditor.distance.field', { units })}
        selectTextOnFocus
        inputMode="decimal"
        enterKeyHint="done"
      />
      <Row role="radiogroup" aria-label={t('raceEditor.distance.presetGroup')} gap={8} style={styles.presets}>
        {PRESETS.map(({ id, distanceM }) => (
          <ChoiceChip
            key={id}
            label={t(`raceEditor.distance.presets.${id}`)}
            isSelected={parseText(distanceText) === distanceM}
            onPress={() => setDistanceText(formatDistanceValue(distanceM, units))}
          />
        ))}
      </Row>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ presets: { flexWrap: 'wrap' } });
