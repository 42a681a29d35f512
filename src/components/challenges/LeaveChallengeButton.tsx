import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { leaveChallengeMutation } from '../../api/generated/@tanstack/react-query.gen';
import { t } from '../../i18n';
import { ActionButton, ConfirmationSheet } from '../common';
import type { ChallengeProps } from './ChallengeTag';

export function LeaveChallengeButton({
  challenge,
  today,
  onLeft,
}: ChallengeProps & { onLeft: () => void }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const leaving = useMutation(leaveChallengeMutation());

  function closeSheet(): void {
    setIsConfirming(false);
    if (leaving.isError) leaving.reset();
  }

  function handleSuccess(): void {
    closeSheet();
    onLeft();
  }

  return (
    <>
      <ActionButton
        variant="text"
        icon="exit-outline"
        label={t('challenges.leave.submit')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon="exit-outline"
          tone="danger"
          title={t('challenges.leave.title')}
          message={
            today > challenge.endDate
              ? t('challenges.leave.endedMessage')
              : t('challenges.leave.message', { code: challenge.joinCode })
          }
          confirmLabel={t('challenges.leave.confirm')}
          cancelLabel={t('challenges.leave.cancel')}
          isBusy={leaving.isPending}
          error={leaving.error}
          onConfirm={() => leaving.mutate({ path: { challenge_id: challenge.id } }, { onSuccess: handleSuccess })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
