import { subYears } from 'date-fns';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { parseApiFailure } from '../../api/apiFailure';
import type { AthleteDetails } from '../../api/generated';
import { zAthleteDetails, zSex } from '../../api/generated/zod.gen';
import { formatDateTime, parseLocalDateTime } from '../../domain/dates';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/errorText';
import { AppText, Column, DateTimeField, FieldError, SegmentedControl } from '../common';

const INITIAL_PICKER_AGE_YEARS = 30;

export const athleteFormSchema = z.object({
  birthDate: z.string(t('races.register.birthDateRequired')).pipe(zAthleteDetails.shape.birthDate),
  sex: z.enum(zSex.options, t('races.register.sexRequired')),
});

export function isBirthDateError(error: unknown): boolean {
  return parseApiFailure(error).code === 'implausible_birth_date';
}

/** The fields of athleteFormSchema, inside a FormProvider. It shows `requestError` if that concerns the birth date. */
export function AthleteFields({ requestError }: { requestError?: unknown }): ReactElement {
  const today = new Date(useServices().adapters.clock.getTimeMs());
  const birthDate = useController<AthleteDetails, 'birthDate'>({ name: 'birthDate' });
  const sex = useController<AthleteDetails, 'sex'>({ name: 'sex' });

  return (
    <>
      <DateTimeField
        mode="date"
        label={t('races.register.birthDate')}
        placeholder={t('races.register.birthDatePlaceholder')}
        value={birthDate.field.value ? parseLocalDateTime(birthDate.field.value) : null}
        initialValue={subYears(today, INITIAL_PICKER_AGE_YEARS)}
        maximumDate={today}
        error={isBirthDateError(requestError) ? getErrorText(requestError) : birthDate.fieldState.error?.message}
        onChange={(date) => birthDate.field.onChange(formatDateTime(date, 'iso'))}
      />
      <Column gap={6}>
        <AppText variant="captionStrong" color="textMuted">
          {t('races.register.sex')}
        </AppText>
        <SegmentedControl
          label={t('races.register.sex')}
          options={zSex.options.map((value) => ({ value, label: t(`races.register.sexOptions.${value}`) }))}
          value={sex.field.value}
          onChange={sex.field.onChange}
        />
        {sex.fieldState.error?.message ? <FieldError message={sex.fieldState.error.message} /> : null}
      </Column>
    </>
  );
}
