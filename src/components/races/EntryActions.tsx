import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { OwnRegistration, RaceDetail } from '../../api/generated';
import { getRaceOptions, withdrawFromRaceMutation } from '../../api/generated/@tanstack/react-query.gen';
import { canImportWorkout, canPrepareRun, canWithdraw } from '../../domain/raceEntry';
import { getRacePhase } from '../../domain/raceWindow';
import { useBanner } from '../../hooks/useBanner';
import { t } from '../../i18n';
import { ConfirmationSheet, IconDisc, ListCard, ListRow, SectionHeader } from '../common';

function WithdrawSheet({ raceId, bib, onClose }: { raceId: string; bib: number; onClose: () => void }): ReactElement {
  const queryClient = useQueryClient();
  const showBanner = useBanner();
  const path = { race_id: raceId };
  const withdrawal = useMutation({
    ...withdrawFromRaceMutation(),
    onSuccess: () => {
      queryClient.setQueryData(getRaceOptions({ path }).queryKey, (race) => race && { ...race, registration: null });
      showBanner({ tone: 'success', title: t('races.entry.withdrawn') });
    },
  });

  return (
    <ConfirmationSheet
      icon="exit-outline"
      tone="danger"
      title={t('races.entry.withdrawTitle')}
      message={t('races.entry.withdrawMessage', { bib })}
      confirmLabel={t('races.entry.withdrawConfirm')}
      cancelLabel={t('races.entry.withdrawCancel')}
      isBusy={withdrawal.isPending}
      error={withdrawal.error}
      onConfirm={() => withdrawal.mutate({ path })}
      onClose={onClose}
    />
  );
}

interface EntryActionsProps {
  race: RaceDetail;
  registration: OwnRegistration;
  nowMs: number;
  onRun: () => void;
}

/** The secondary actions of a registered athlete. */
export function EntryActions({ race, registration, nowMs, onRun }: EntryActionsProps): ReactElement | null {
  const navigation = useNavigation();
  const [isConfirmingWithdrawal, setIsConfirmingWithdrawal] = useState(false);
  const phase = getRacePhase(race, nowMs);
  const hasRunAgain = registration.status === 'finished' && canPrepareRun(race, nowMs);
  const hasImport = canImportWorkout(registration, phase);
  const hasWithdraw = canWithdraw(registration, phase);
  if (!hasRunAgain && !hasImport && !hasWithdraw) return null;

  return (
    <>
      <SectionHeader title={t('races.entry.title')} />
      <ListCard>
        {hasRunAgain && (
          <ListRow
            title={t('races.entry.runAgain')}
            subtitle={t('races.entry.runAgainHint')}
            leading={<IconDisc icon="stopwatch-outline" />}
            onPress={onRun}
          />
        )}
        {hasImport && (
          <ListRow
            title={t('races.entry.importWorkout')}
            subtitle={t('races.entry.importWorkoutHint')}
            leading={<IconDisc icon="watch-outline" />}
            accessibilityLabel={t('races.entry.importWorkout')}
            onPress={() => navigation.navigate('ImportWorkout', { raceId: race.id })}
          />
        )}
        {hasWithdraw && (
          <ListRow
            title={t('races.entry.withdraw')}
            titleColor="danger"
            leading={<IconDisc icon="exit-outline" tone="danger" />}
            onPress={() => setIsConfirmingWithdrawal(true)}
          />
        )}
      </ListCard>
      {isConfirmingWithdrawal && (
        <WithdrawSheet raceId={race.id} bib={registration.bib} onClose={() => setIsConfirmingWithdrawal(false)} />
      )}
    </>
  );
}
