import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useBanner } from '../../hooks/useBanner';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { deleteUserAccount } from '../../services/account';
import { ConfirmationSheet, TextField } from '../common';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const services = useServices();
  const showBanner = useBanner();
  const userId = useProfile().id;
  const [typedText, setTypedText] = useState('');
  const deletion = useMutation({
    mutationFn: () => deleteUserAccount(services, userId),
    onSuccess: () => showBanner({ tone: 'success', title: t('profile.delete.done') }),
  });

  return (
    <ConfirmationSheet
      icon="trash-outline"
      tone="danger"
      title={t('profile.delete.title')}
      message={t('profile.delete.message')}
      confirmLabel={t('profile.delete.action')}
      cancelLabel={t('profile.delete.cancel')}
      isConfirmDisabled={typedText.trim().toUpperCase() !== t('profile.delete.keyword')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <TextField
        label={t('profile.delete.fieldLabel')}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </ConfirmationSheet>
  );
}
