import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { CategoryBand, RaceCategory, RaceDetail } from '../../api/generated';
import { setCategoriesMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zCategoryBand, zCategorySex } from '../../api/generated/zod.gen';
import { MAX_AGE } from '../../domain/categoryBands';
import { parseWholeNumber } from '../../domain/parseInput';
import { useRaceMutation } from '../../hooks/useRaceMutation';
import { t } from '../../i18n';
import { suggestBandName } from '../../i18n/raceEditorLabels';
import { space } from '../../theme';
import { ActionButton, Column, FormSheet, FormTextField, Row, SegmentedControl } from '../common';
import { buildParsedField, collapseWhitespace, splitSaveError } from '../common/formFields';

const SEX_OPTIONS = zCategorySex.options.map((sex) => ({ value: sex, label: t(`raceEditor.categories.sexes.${sex}`) }));

function buildAgeField(defaultAge: number): z.ZodType<number, string> {
  return buildParsedField(
    (text) => (text.trim() === '' ? defaultAge : parseWholeNumber(text)),
    zCategoryBand.shape.maxAge,
    t('raceEditor.band.ageInvalid', { max: MAX_AGE }),
  );
}

const bandSchema = z
  .object({
    name: buildParsedField(
      collapseWhitespace,
      zCategoryBand.shape.name.or(z.literal('')),
      t('raceEditor.band.nameInvalid'),
    ),
    sex: zCategorySex,
    minAge: buildAgeField(0),
    maxAge: buildAgeField(MAX_AGE),
  })
  .refine(({ minAge, maxAge }) => minAge <= maxAge, { path: ['maxAge'], error: t('raceEditor.band.ageOrderInvalid') })
  .transform((band) => ({ ...band, name: band.name || suggestBandName(band) }));

function buildInitialValues(category: RaceCategory | undefined): z.input<typeof bandSchema> {
  if (!category) return { name: '', sex: 'any', minAge: '', maxAge: '' };
  return {
    // A suggested name is left empty, so that it follows a change of sex or age.
    name: category.name === suggestBandName(category) ? '' : category.name,
    sex: category.sex,
    minAge: category.minAge === 0 ? '' : String(category.minAge),
    maxAge: category.maxAge === MAX_AGE ? '' : String(category.maxAge),
  };
}

interface BandSheetProps {
  race: RaceDetail;
  /** Undefined adds a band. */
  category: RaceCategory | undefined;
  onClose: () => void;
}

export function BandSheet({ race, category, onClose }: BandSheetProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(bandSchema),
    defaultValues: buildInitialValues(category),
  });
  const { value: sex, onChange: setSex } = useController({ control, name: 'sex' }).field;
  const validBand = bandSchema.safeParse(useWatch({ control })).data;
  const save = useRaceMutation(setCategoriesMutation());
  const removal = useRaceMutation(setCategoriesMutation());
  const { fieldError, formError } = splitSaveError(save.error, ['duplicate_category_name']);
  const path = { race_id: race.id };

  function saveBand(band: CategoryBand): void {
    const categories = category
      ? race.categories.map((other) => (other.id === category.id ? band : other))
      : [...race.categories, band];
    save.mutate({ path, body: { categories } }, { onSuccess: onClose });
  }

  function removeBand(): void {
    const categories = race.categories.filter(({ id }) => id !== category?.id);
    removal.mutate({ path, body: { categories } }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={t(category ? 'raceEditor.band.editTitle' : 'raceEditor.band.newTitle')}
      subtitle={t('raceEditor.categories.caption')}
      saveHint={race.registrationCount > 0 ? t('raceEditor.categories.reassignHint') : undefined}
      hasUnsavedChanges={formState.isDirty}
      isSaving={save.isPending}
      error={removal.error ?? formError}
      secondaryAction={
        category && (
          <ActionButton
            isCompact
            variant="danger"
            label={t('raceEditor.band.remove')}
            isBusy={removal.isPending}
            onPress={removeBand}
          />
        )
      }
      onSave={handleSubmit(saveBand)}
      onClose={onClose}
    >
      <SegmentedControl label={t('raceEditor.band.sex')} options={SEX_OPTIONS} value={sex} onChange={setSex} />
      <Row gap={space.cardGap} align="flex-start">
        {(['minAge', 'maxAge'] as const).map((name) => (
          <Column key={name} flex={1}>
            <FormTextField
              control={control}
              name={name}
              label={t(`raceEditor.band.${name}`)}
              placeholder={t('raceEditor.band.noLimit')}
              inputMode="numeric"
              enterKeyHint="done"
            />
          </Column>
        ))}
      </Row>
      <FormTextField
        control={control}
        name="name"
        label={t('raceEditor.band.name')}
        placeholder={validBand?.name}
        hint={t('raceEditor.band.nameHint')}
        error={fieldError}
        maxLength={Number(zCategoryBand.shape.name.maxLength)}
        autoComplete="off"
        enterKeyHint="done"
      />
    </FormSheet>
  );
}
