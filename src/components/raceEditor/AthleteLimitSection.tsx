import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { RaceDetail, RegistrationSettings } from '../../api/generated';
import { zRegistrationSettings } from '../../api/generated/zod.gen';
import { parseWholeNumber } from '../../domain/parseInput';
import { FREE_ATHLETE_LIMIT, isPaymentRequired } from '../../domain/raceEditing';
import { t } from '../../i18n';
import { Card, ChoiceChip, InlineNotice, Row, SectionHeader } from '../common';
import { NumberStepper } from './NumberStepper';

const PRESET_LIMITS = [FREE_ATHLETE_LIMIT, 80, 120, 200];

interface AthleteLimitSectionProps {
  race: RaceDetail;
  control: Control<{ athleteLimit: string; isListed: boolean }, unknown, RegistrationSettings>;
  error?: string;
  onSelectPreset: (athleteLimit: number) => void;
}

export function AthleteLimitSection({ race, control, error, onSelectPreset }: AthleteLimitSectionProps): ReactElement {
  const athleteLimit = parseWholeNumber(useWatch({ control, name: 'athleteLimit' })) ?? 0;
  const paymentMessageKey = race.status === 'draft' ? 'paymentDraft' : 'paymentPublished';

  return (
    <>
      <SectionHeader title={t('raceEditor.limit.title')} />
      <Card style={styles.card}>
        <NumberStepper
          control={control}
          name="athleteLimit"
          label={t('raceEditor.limit.title')}
          unit={t('raceEditor.limit.unit', { count: athleteLimit })}
          min={Math.max(1, race.registrationCount)}
          max={Number(zRegistrationSettings.shape.athleteLimit.maxValue)}
          error={error}
        />
        <Row
          role="radiogroup"
          aria-label={t('raceEditor.limit.presetGroup')}
          gap={8}
          justify="center"
          style={styles.presets}
        >
          {PRESET_LIMITS.map((limit) => (
            <ChoiceChip
              key={limit}
              label={limit === FREE_ATHLETE_LIMIT ? t('raceEditor.limit.free', { limit }) : String(limit)}
              isSelected={limit === athleteLimit}
              onPress={() => onSelectPreset(limit)}
            />
          ))}
        </Row>
      </Card>
      {isPaymentRequired(race, athleteLimit) && (
        <InlineNotice
          tone="brand"
          icon="card-outline"
          title={t('raceEditor.limit.paymentTitle', { limit: FREE_ATHLETE_LIMIT })}
          message={t(`raceEditor.limit.${paymentMessageKey}`, { limit: FREE_ATHLETE_LIMIT })}
        />
      )}
      {race.paid && (
        <InlineNotice
          tone="success"
          icon="checkmark-circle"
          title={t('raceEditor.limit.paidTitle')}
          message={t('raceEditor.limit.paidMessage')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  presets: { flexWrap: 'wrap' },
});
