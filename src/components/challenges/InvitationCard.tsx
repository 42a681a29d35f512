import { useMutation } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LOCAL_MUTATION_OPTIONS } from '../../api/queryClient';
import { useUnits } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatChallengeDates, formatTarget } from '../../i18n/challengeLabels';
import { ActionButton, AppText, Card, Column, ErrorNotice } from '../common';
import type { ChallengeProps } from './ChallengeTag';

export function InvitationCard({ challenge, today }: ChallengeProps): ReactElement {
  const { adapters } = useServices();
  const units = useUnits();
  const sharing = useMutation({
    ...LOCAL_MUTATION_OPTIONS,
    mutationFn: () =>
      adapters.sharing.shareMessage(
        t('challenges.invitation.message', {
          name: challenge.name,
          target: formatTarget(challenge.targetKm, units),
          dates: formatChallengeDates(challenge, today),
          code: challenge.joinCode,
          url: createURL(`join-challenge/${challenge.joinCode}`),
        }),
      ),
  });

  return (
    <>
      <Card style={styles.card}>
        <Column gap={2}>
          <AppText variant="label" color="textMuted">
            {t('challenges.join.codeLabel')}
          </AppText>
          <AppText selectable variant="metricMd" style={styles.code}>
            {challenge.joinCode}
          </AppText>
        </Column>
        <ActionButton
          isCompact
          variant="secondary"
          icon="share-outline"
          label={t('challenges.invitation.submit')}
          isBusy={sharing.isPending}
          onPress={sharing.mutate}
        />
      </Card>
      <ErrorNotice title={t('challenges.invitation.failed')} error={sharing.error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingVertical: 12,
  },
  code: { letterSpacing: 2 },
});
