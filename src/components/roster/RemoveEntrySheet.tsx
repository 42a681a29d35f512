import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { removeRegistrationMutation } from '../../api/generated/@tanstack/react-query.gen';
import { t } from '../../i18n';
import { ConfirmationSheet } from '../common';
import type { EntrySheetProps } from './entrySheetProps';

export function RemoveEntrySheet({ raceId, entry: { bib, name }, onSaved, onClose }: EntrySheetProps): ReactElement {
  const removal = useMutation({ ...removeRegistrationMutation(), onSuccess: onSaved });
  return (
    <ConfirmationSheet
      icon="person-remove-outline"
      tone="danger"
      title={t('organizer.entry.removeTitle', { name })}
      message={t('organizer.entry.removeMessage', { bib })}
      confirmLabel={t('organizer.entry.removeConfirm')}
      isBusy={removal.isPending}
      error={removal.error}
      onConfirm={() => removal.mutate({ path: { race_id: raceId, bib } })}
      onClose={onClose}
    />
  );
}
