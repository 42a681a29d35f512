import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useRunStore } from '../../hooks/useRunStore';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { signOutUser } from '../../services/account';
import { ConfirmationSheet, InlineNotice } from '../common';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const services = useServices();
  const unsentRunCount = useRunStore(({ unsentRuns, activeRun }) => unsentRuns.length + (activeRun ? 1 : 0));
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
    >
      {unsentRunCount > 0 && (
        <InlineNotice
          tone="warning"
          icon="cloud-upload-outline"
          title={t('profile.signOut.unsentTitle', { count: unsentRunCount })}
          message={t('profile.signOut.unsentMessage', { count: unsentRunCount })}
        />
      )}
    </ConfirmationSheet>
  );
}
