import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { createChallengeMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zNewChallenge } from '../../api/generated/zod.gen';
import { ChallengeDateFields } from '../../components/challenges/ChallengeDateFields';
import { buildChallengeFormSchema } from '../../components/challenges/challengeFormSchema';
import { TargetPreview } from '../../components/challenges/TargetPreview';
import {
  ActionButton,
  ActionFooter,
  ChoiceChips,
  Column,
  ErrorNotice,
  FormTextField,
  Screen,
  ScreenScroll,
  TopBar,
} from '../../components/common';
import { DiscardChangesGuard } from '../../components/common/DiscardChangesGuard';
import { splitSaveError } from '../../components/common/formFields';
import { buildPresetDates } from '../../domain/challengeForm';
import type { ChallengeDates } from '../../domain/challenges';
import { useUnits } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';
import { space } from '../../theme';

// In the user's units.
const TARGET_PRESETS = ['25', '50', '100', '200'];

export function CreateChallengeScreen({ navigation }: StackScreenProps<'CreateChallenge'>): ReactElement {
  const units = useUnits();
  const today = useToday();
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    resolver: zodResolver(buildChallengeFormSchema(units, today)),
    defaultValues: { name: '', target: '', dates: buildPresetDates('thirtyDays', today) },
  });
  const targetText = useWatch({ control, name: 'target' });
  const { value: dates, onChange: setDates } = useController({ control, name: 'dates' }).field;
  const creation = useMutation(createChallengeMutation());
  const { fieldError, formError } = splitSaveError(creation.error, ['challenge_too_long']);

  // An effect, because onSuccess would navigate before the render that turns DiscardChangesGuard off.
  useEffect(() => {
    if (creation.data) navigation.replace('ChallengeDetail', { challengeId: creation.data.id });
  }, [creation.data, navigation]);

  function changeDates(newDates: ChallengeDates): void {
    if (creation.isError) creation.reset();
    setDates(newDates);
  }

  return (
    <Screen>
      <TopBar title={t('challenges.create.title')} />
      <ScreenScroll contentContainerStyle={styles.form}>
        <FormTextField
          control={control}
          name="name"
          label={t('challenges.create.name')}
          placeholder={t('challenges.create.namePlaceholder')}
          maxLength={Number(zNewChallenge.shape.name.maxLength)}
          autoCapitalize="words"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('target')}
        />
        <Column gap={6}>
          <FormTextField
            control={control}
            name="target"
            label={t('challenges.create.target', { units })}
            inputMode="decimal"
            enterKeyHint="done"
          />
          <View style={styles.presets}>
            <ChoiceChips
              label={t('challenges.create.targetPresets')}
              options={TARGET_PRESETS.map((value) => ({ value, label: `${value} ${units}` }))}
              value={targetText}
              onChange={(text) => setValue('target', text, { shouldDirty: true, shouldValidate: true })}
            />
          </View>
        </Column>
        <ChallengeDateFields
          dates={dates}
          today={today}
          endDateError={formState.errors.dates?.message ?? fieldError}
          onChange={changeDates}
        />
        <TargetPreview text={targetText} dates={dates} />
      </ScreenScroll>
      <ActionFooter>
        <ErrorNotice title={t('challenges.create.failed')} error={formError} />
        <ActionButton
          label={t('challenges.create.submit')}
          isBusy={formState.isSubmitting || creation.isPending}
          onPress={handleSubmit((body) => creation.mutate({ body }))}
        />
      </ActionFooter>
      <DiscardChangesGuard hasUnsavedChanges={formState.isDirty && !creation.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.sectionGap },
  presets: { marginHorizontal: -space.gutter },
});
