import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { parseApiFailure } from '../../api/apiFailure';
import type { AthleteDetails, RaceDetail } from '../../api/generated';
import { joinDetails } from '../../domain/format';
import { countOpenSlots } from '../../domain/raceEntry';
import { useProfile } from '../../hooks/useProfile';
import { useCategoryPreview, useRegistration } from '../../hooks/useRegistration';
import { t } from '../../i18n';
import { formatRaceDates } from '../../i18n/raceLabels';
import {
  ActionButton,
  AppText,
  BottomSheet,
  Column,
  ErrorNotice,
  ProgressBar,
  Row,
  useDiscardConfirmation,
} from '../common';
import { AthleteFields, athleteFormSchema, isBirthDateError } from './AthleteFields';
import { CategoryPreviewCard } from './CategoryPreviewCard';
import { RaceFullNotice } from './RaceStateNotice';

function CapacityBar({ race }: { race: RaceDetail }): ReactElement {
  const { registrationCount: count, effectiveAthleteLimit: limit } = race;
  const label = t('races.register.registeredCount', { count, limit });
  return (
    <Column gap={8}>
      <Row justify="space-between" style={styles.capacityText}>
        <AppText variant="captionStrong">{label}</AppText>
        <AppText variant="caption" color="textMuted">
          {t('races.register.openSlots', { count: countOpenSlots(race) })}
        </AppText>
      </Row>
      <ProgressBar label={label} fraction={count / limit} />
    </Column>
  );
}

export function RegisterSheet({ race, onClose }: { race: RaceDetail; onClose: () => void }): ReactElement {
  const profile = useProfile();
  const form = useForm<AthleteDetails>({
    resolver: zodResolver(athleteFormSchema),
    defaultValues: { birthDate: profile.birthDate ?? undefined, sex: profile.sex ?? undefined },
  });
  const { requestClose, confirmationSheet } = useDiscardConfirmation(form.formState.isDirty, onClose);
  const athlete = athleteFormSchema.safeParse(useWatch({ control: form.control })).data;
  const previewQuery = useCategoryPreview(race.id, athlete);
  const { mutate: register, isPending, error, variables: submittedAthlete } = useRegistration(race.id, onClose);

  const isFull = countOpenSlots(race) === 0 || parseApiFailure(error).code === 'race_full';
  // A refusal of one birth date says nothing about the next one.
  const submitError = submittedAthlete?.birthDate === athlete?.birthDate ? error : null;

  return (
    <BottomSheet
      title={t('races.register.title')}
      subtitle={joinDetails(race.name, formatRaceDates(race))}
      onClose={requestClose}
    >
      <FormProvider {...form}>
        <AthleteFields requestError={submitError ?? previewQuery.error} />
      </FormProvider>
      <CategoryPreviewCard query={previewQuery} />
      {isFull ? <RaceFullNotice race={race} /> : <CapacityBar race={race} />}
      {!isFull && !isBirthDateError(error) && <ErrorNotice title={t('races.register.failed')} error={error} />}
      <AppText variant="caption" color="textMuted">
        {t('races.register.privacy')}
      </AppText>
      <ActionButton
        label={t('races.register.submit')}
        isDisabled={isFull}
        isBusy={isPending}
        onPress={form.handleSubmit((values) => register(values))}
      />
      {confirmationSheet}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  capacityText: { flexWrap: 'wrap', columnGap: 12 },
});
