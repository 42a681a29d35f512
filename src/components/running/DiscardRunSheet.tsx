import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getRaceOutcome, isResultLocked, type SummaryRace, type SummaryRun } from '../../domain/runSummary';
import { useBanner } from '../../hooks/useBanner';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { ConfirmationSheet, InlineNotice } from '../common';

function getConsequence(race: SummaryRace): 'keepsResult' | 'withdrawsPendingResult' | 'withdrawsResult' {
  if (isResultLocked(race)) return 'keepsResult';
  return getRaceOutcome(race) === 'pending' ? 'withdrawsPendingResult' : 'withdrawsResult';
}

function ResultConsequence({ race }: { race: SummaryRace }): ReactElement {
  const consequence = getConsequence(race);
  return (
    <InlineNotice
      tone={consequence === 'keepsResult' ? 'neutral' : 'warning'}
      icon="flag-outline"
      title={t(`summary.discard.${consequence}`)}
      message={t(`summary.discard.${consequence}Message`, { name: race.name })}
    />
  );
}

export function DiscardRunSheet({ run, onClose }: { run: SummaryRun; onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const showBanner = useBanner();
  const { runActions } = useServices();
  const discard = useMutation({
    mutationFn: () => runActions.discardRun(run.id),
    onSuccess: () => {
      onClose();
      showBanner({ tone: 'neutral', title: t('summary.discard.done') });
      navigation.goBack();
    },
  });

  return (
    <ConfirmationSheet
      icon="trash-outline"
      tone="danger"
      title={t('summary.discard.title')}
      message={t('summary.discard.message')}
      confirmLabel={t('summary.discard.confirm')}
      cancelLabel={t('summary.discard.cancel')}
      isBusy={discard.isPending}
      error={discard.error}
      onConfirm={discard.mutate}
      onClose={onClose}
    >
      {run.race?.isCounted && <ResultConsequence race={run.race} />}
    </ConfirmationSheet>
  );
}
