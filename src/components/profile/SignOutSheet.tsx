import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { signOutUser } from '../../services/account';
import { ConfirmationSheet } from '../common';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const services = useServices();
  const signOut = useMutation({ mutationFn: () => signOutUser(services) });

  return (
    <ConfirmationSheet
      icon="log-out-outline"
      tone="brand"
      title={t('profile.signOut.title')}
      message={t('profile.signOut.message')}
      confirmLabel={t('profile.signOut.action')}
      cancelLabel={t('profile.signOut.cancel')}
      isBusy={signOut.isPending}
      error={signOut.error}
      onConfirm={signOut.mutate}
      onClose={onClose}
    />
  );
}
