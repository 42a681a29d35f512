import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { RaceDetail } from '../../api/generated';
import { deleteRaceMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useBanner } from '../../hooks/useBanner';
import { t } from '../../i18n';
import { ConfirmationSheet, IconButton, InlineNotice } from '../common';

function DeleteDraftSheet({ race, onClose }: { race: RaceDetail; onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const showBanner = useBanner();
  const deletion = useMutation({
    ...deleteRaceMutation(),
    onSuccess: () => {
      onClose();
      navigation.dispatch(StackActions.popTo('Home', { screen: 'Races' }));
      showBanner({ tone: 'success', title: t('raceEditor.deleteDraft.done') });
    },
  });

  return (
    <ConfirmationSheet
      icon="trash-outline"
      tone="danger"
      title={t('raceEditor.deleteDraft.title')}
      message={t('raceEditor.deleteDraft.message', { name: race.name })}
      confirmLabel={t('raceEditor.deleteDraft.confirm')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.mutate({ path: { race_id: race.id } })}
      onClose={onClose}
    >
      {race.paid && (
        <InlineNotice
          tone="warning"
          icon="card-outline"
          title={t('raceEditor.deleteDraft.paidTitle')}
          message={t('raceEditor.deleteDraft.paidMessage')}
        />
      )}
    </ConfirmationSheet>
  );
}

export function DeleteDraftButton({ race }: { race: RaceDetail }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        iconSize={22}
        color="textMuted"
        label={t('raceEditor.deleteDraft.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DeleteDraftSheet race={race} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
