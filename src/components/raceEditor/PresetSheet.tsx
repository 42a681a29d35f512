import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { CategoryPreset, RaceDetail } from '../../api/generated';
import { listCategoryPresetsOptions, setCategoriesMutation } from '../../api/generated/@tanstack/react-query.gen';
import { joinDetails } from '../../domain/format';
import { useRaceMutation } from '../../hooks/useRaceMutation';
import { t } from '../../i18n';
import {
  ActionButton,
  AppText,
  BottomSheet,
  ErrorNotice,
  ListCard,
  ListRow,
  QueryContent,
  RadioMark,
  SkeletonBlock,
  Touchable,
} from '../common';

export function PresetSheet({ race, onClose }: { race: RaceDetail; onClose: () => void }): ReactElement {
  const presetsQuery = useQuery(listCategoryPresetsOptions());
  const [selectedPreset, setSelectedPreset] = useState<CategoryPreset | null>(null);
  const save = useRaceMutation(setCategoriesMutation());
  const categories = selectedPreset?.categories ?? [];

  function renderPreset(preset: CategoryPreset): ReactElement {
    const isSelected = preset.id === selectedPreset?.id;
    return (
      <Touchable key={preset.id} role="radio" aria-checked={isSelected} onPress={() => setSelectedPreset(preset)}>
        <ListRow
          title={t(`raceEditor.presets.${preset.id}.title`)}
          subtitle={joinDetails(
            t(`raceEditor.presets.${preset.id}.description`),
            t('raceEditor.presets.bandCount', { count: preset.categories.length }),
          )}
          trailing={<RadioMark isSelected={isSelected} />}
        />
      </Touchable>
    );
  }

  return (
    <BottomSheet title={t('raceEditor.presets.title')} subtitle={t('raceEditor.presets.subtitle')} onClose={onClose}>
      <QueryContent
        query={presetsQuery}
        skeleton={<SkeletonBlock height={245} />}
        errorTitle={t('raceEditor.presets.loadFailed')}
      >
        {(presets) => (
          <ListCard role="radiogroup" aria-label={t('raceEditor.presets.title')}>
            {presets.map(renderPreset)}
          </ListCard>
        )}
      </QueryContent>
      {selectedPreset && (
        <AppText variant="caption" color="textMuted">
          {categories.map(({ name }) => name).join(', ')}
        </AppText>
      )}
      <ErrorNotice title={t('common.saveFailed')} error={save.error} />
      <ActionButton
        label={t('raceEditor.presets.apply')}
        isDisabled={!selectedPreset}
        isBusy={save.isPending}
        onPress={() => save.mutate({ path: { race_id: race.id }, body: { categories } }, { onSuccess: onClose })}
      />
    </BottomSheet>
  );
}
