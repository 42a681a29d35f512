import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { publishRace, type RaceDetail, type RegistrationSettings, setRegistrationSettings } from '../../api/generated';
import { zRegistrationSettings } from '../../api/generated/zod.gen';
import { parseWholeNumber } from '../../domain/parseInput';
import { isPaymentRequired } from '../../domain/raceEditing';
import { useBanner } from '../../hooks/useBanner';
import { useRaceMutation } from '../../hooks/useRaceMutation';
import { t } from '../../i18n';
import { ActionButton, ErrorNotice, ListCard, SwitchRow } from '../common';
import { AthleteLimitSection } from './AthleteLimitSection';
import { CategorySection } from './CategorySection';
import { buildWholeNumberField, splitSaveError } from '../common/formFields';
import { StepLayout } from './StepLayout';

const settingsSchema = zRegistrationSettings.extend({
  athleteLimit: buildWholeNumberField(zRegistrationSettings.shape.athleteLimit),
});

function getSubmitAction(race: RaceDetail, athleteLimit: number): 'pay' | 'publish' | 'save' {
  if (isPaymentRequired(race, athleteLimit)) return 'pay';
  return race.status === 'draft' ? 'publish' : 'save';
}

export function CategoriesStep({ race, onBack }: { race: RaceDetail; onBack: () => void }): ReactElement {
  const navigation = useNavigation();
  const showBanner = useBanner();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(settingsSchema),
    defaultValues: { athleteLimit: String(race.athleteLimit), isListed: race.isListed },
  });
  const athleteLimit = parseWholeNumber(useWatch({ control, name: 'athleteLimit' })) ?? 0;
  const { value: isListed, onChange: setIsListed } = useController({ control, name: 'isListed' }).field;
  const action = getSubmitAction(race, athleteLimit);

  const submission = useRaceMutation({
    mutationFn: async (body: RegistrationSettings) => {
      const path = { race_id: race.id };
      const { data: savedRace } = await setRegistrationSettings({ path, body });
      return action === 'publish' ? (await publishRace({ path })).data : savedRace;
    },
  });
  const { fieldError, formError } = splitSaveError(submission.error, ['limit_below_registrations']);

  function openNextScreen(): void {
    const params = { raceId: race.id };
    if (action === 'pay') return navigation.navigate('Payment', params);
    navigation.dispatch(StackActions.popTo('RaceDetail', params));
    if (action === 'publish') navigation.navigate('ShareRace', params);
    showBanner({
      tone: 'success',
      title: t(action === 'publish' ? 'raceEditor.submit.published' : 'raceEditor.submit.saved'),
    });
  }

  const footer = (
    <>
      <ErrorNotice
        title={t(action === 'publish' ? 'raceEditor.submit.publishFailed' : 'common.saveFailed')}
        error={formError}
      />
      <ActionButton
        label={t(`raceEditor.submit.${action}`)}
        isBusy={submission.isPending}
        onPress={handleSubmit((body) => submission.mutate(body, { onSuccess: openNextScreen }))}
      />
    </>
  );

  return (
    <StepLayout
      step="categories"
      race={race}
      hasUnsavedChanges={athleteLimit !== race.athleteLimit || isListed !== race.isListed}
      onBack={onBack}
      footer={footer}
    >
      <CategorySection race={race} />
      {race.status !== 'closed' && (
        <AthleteLimitSection
          race={race}
          control={control}
          error={fieldError}
          onSelectPreset={(limit) => setValue('athleteLimit', String(limit), { shouldValidate: true })}
        />
      )}
      <ListCard>
        <SwitchRow
          title={t('raceEditor.listing.title')}
          subtitle={t(isListed ? 'raceEditor.listing.listed' : 'raceEditor.listing.unlisted')}
          value={isListed}
          onChange={setIsListed}
        />
      </ListCard>
    </StepLayout>
  );
}
