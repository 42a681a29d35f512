import { type ReactElement, useState } from 'react';

import { t } from '../../i18n';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardChangesSheetProps {
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet(props: DiscardChangesSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      {...props}
      icon="create-outline"
      tone="danger"
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
    />
  );
}

interface DiscardConfirmation {
  requestClose: () => void;
  /** Render it inside the sheet that `requestClose` closes. */
  confirmationSheet: ReactElement | null;
}

/** Makes a sheet ask before `onClose` while it has unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean, onClose: () => void): DiscardConfirmation {
  const [isConfirming, setIsConfirming] = useState(false);
  return {
    requestClose: hasUnsavedChanges ? () => setIsConfirming(true) : onClose,
    confirmationSheet: isConfirming ? (
      <DiscardChangesSheet onConfirm={onClose} onClose={() => setIsConfirming(false)} />
    ) : null,
  };
}
