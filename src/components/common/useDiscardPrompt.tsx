import { type ReactNode, useState } from 'react';

import { t } from '../../i18n';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardPrompt {
  requestClose: () => void;
  /** Render it inside the form's sheet. */
  prompt: ReactNode;
}

/** Asks before a sheet closes with unsaved input. */
export function useDiscardPrompt(isDirty: boolean, onClose: () => void): DiscardPrompt {
  const [isAsking, setIsAsking] = useState(false);
  return {
    requestClose: isDirty ? () => setIsAsking(true) : onClose,
    prompt: isAsking && (
      <ConfirmationSheet
        icon="trash-outline"
        tone="danger"
        title={t('organizer.discard.title')}
        message={t('organizer.discard.message')}
        confirmLabel={t('organizer.discard.confirm')}
        cancelLabel={t('organizer.discard.cancel')}
        onConfirm={onClose}
        onClose={() => setIsAsking(false)}
      />
    ),
  };
}
