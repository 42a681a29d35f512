import type { ReactElement, ReactNode } from 'react';

import { t } from '../../i18n';
import type { Tone } from '../../theme';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { ErrorNotice } from './InlineNotice';
import { Column } from './Layout';

interface ConfirmationSheetProps {
  icon: IconName;
  /** `danger` also makes the confirm button red. */
  tone: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  /** The failure of the confirmed action. */
  error?: unknown;
  onConfirm: () => void;
  /** The action of the cancel button. Defaults to `onClose`. */
  onCancel?: () => void;
  onClose: () => void;
  /** Fields or notices, shown above the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  return (
    <BottomSheet onClose={props.onClose}>
      <IconDisc icon={props.icon} tone={props.tone} size={56} />
      <Column gap={6}>
        <AppText role="heading" variant="title">
          {props.title}
        </AppText>
        <AppText color="textMuted">{props.message}</AppText>
      </Column>
      {props.children}
      <ErrorNotice title={t('common.actionFailed')} error={props.error} />
      <Column gap={8}>
        <ActionButton
          variant={props.tone === 'danger' ? 'danger' : 'primary'}
          label={props.confirmLabel}
          isDisabled={props.isConfirmDisabled}
          isBusy={props.isBusy}
          onPress={props.onConfirm}
        />
        <ActionButton
          variant="text"
          label={props.cancelLabel ?? t('common.cancel')}
          onPress={props.onCancel ?? props.onClose}
        />
      </Column>
    </BottomSheet>
  );
}
