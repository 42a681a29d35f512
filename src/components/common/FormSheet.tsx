import type { ReactElement, ReactNode } from 'react';

import { t } from '../../i18n';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { useDiscardConfirmation } from './DiscardChangesSheet';
import { ErrorNotice } from './InlineNotice';
import { Column } from './Layout';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  /** A side effect of saving, shown above the buttons. */
  saveHint?: string;
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  /** A failure that belongs to no field. */
  error: unknown;
  secondaryAction?: ReactNode;
  onSave: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with fields and a Save button, which asks before it closes with unsaved changes. */
export function FormSheet(props: FormSheetProps): ReactElement {
  const { requestClose, confirmationSheet } = useDiscardConfirmation(props.hasUnsavedChanges, props.onClose);

  return (
    <BottomSheet title={props.title} subtitle={props.subtitle} onClose={requestClose}>
      {props.children}
      {props.saveHint ? (
        <AppText variant="caption" color="textMuted">
          {props.saveHint}
        </AppText>
      ) : null}
      <ErrorNotice title={t('common.saveFailed')} error={props.error} />
      <Column gap={8}>
        <ActionButton label={t('common.save')} isBusy={props.isSaving} onPress={props.onSave} />
        {props.secondaryAction}
      </Column>
      {confirmationSheet}
    </BottomSheet>
  );
}
