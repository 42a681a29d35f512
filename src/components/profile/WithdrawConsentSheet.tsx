import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { withdrawLocationConsent } from '../../services/account';
import { ConfirmationSheet } from '../common';

export function WithdrawConsentSheet({ onClose }: { onClose: () => void }): ReactElement {
  const services = useServices();
  const userId = useProfile().id;
  const withdrawal = useMutation({ mutationFn: () => withdrawLocationConsent(services, userId), onSuccess: onClose });

  return (
    <ConfirmationSheet
      icon="hand-left-outline"
      tone="danger"
      title={t('profile.withdraw.title')}
      message={t('profile.withdraw.message')}
      confirmLabel={t('profile.withdraw.action')}
      cancelLabel={t('profile.withdraw.cancel')}
      isBusy={withdrawal.isPending}
      error={withdrawal.error}
      onConfirm={withdrawal.mutate}
      onClose={onClose}
    />
  );
}
