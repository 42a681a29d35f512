import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { LOCAL_MUTATION_OPTIONS } from '../../api/queryClient';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { ConfirmationSheet } from '../common';

const REFUSAL_ICONS = {
  servicesOff: 'navigate-outline',
  denied: 'location-outline',
  approximate: 'locate-outline',
  background: 'location-outline',
  notifications: 'notifications-outline',
  photos: 'images-outline',
} as const;

interface PermissionSheetProps {
  refusal: keyof typeof REFUSAL_ICONS;
  /** Offers to go on without the permission. */
  onContinue?: () => void;
  onClose: () => void;
}

/** Explains a refused permission, and links to the settings. */
export function PermissionSheet({ refusal, onContinue, onClose }: PermissionSheetProps): ReactElement {
  const { systemSettings } = useServices().adapters;
  const settingsLink = useMutation({
    ...LOCAL_MUTATION_OPTIONS,
    mutationFn: () =>
      refusal === 'servicesOff' ? systemSettings.openLocationSettings() : systemSettings.openAppSettings(),
    onSuccess: onClose,
  });
  return (
    <ConfirmationSheet
      icon={REFUSAL_ICONS[refusal]}
      tone="warning"
      title={t(`run.permissions.${refusal}.title`)}
      message={t(`run.permissions.${refusal}.message`)}
      confirmLabel={t('common.openSettings')}
      cancelLabel={t(onContinue ? 'run.permissions.continue' : 'common.notNow')}
      error={settingsLink.error}
      onConfirm={settingsLink.mutate}
      onCancel={onContinue}
      onClose={onClose}
    />
  );
}
