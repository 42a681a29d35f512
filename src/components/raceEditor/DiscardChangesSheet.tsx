import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { ConfirmationSheet } from '../common';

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
      title={t('raceEditor.discard.title')}
      message={t('raceEditor.discard.message')}
      confirmLabel={t('raceEditor.discard.confirm')}
      cancelLabel={t('raceEditor.discard.cancel')}
    />
  );
}
