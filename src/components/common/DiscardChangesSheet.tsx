import type { ReactElement } from 'react';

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
