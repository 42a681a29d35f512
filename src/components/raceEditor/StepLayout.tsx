import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { RaceDetail } from '../../api/generated';
import { t } from '../../i18n';
import { ActionFooter, DiscardChangesSheet, Screen, ScreenScroll, TopBar } from '../common';
import { DeleteDraftButton } from './DeleteDraftButton';
import { type EditorStep, StepIndicator } from './StepIndicator';

// The top bar and Android's back button dispatch GO_BACK; the iOS swipe dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface StepLayoutProps {
  step: EditorStep;
  /** Undefined until the first step has been saved. */
  race: RaceDetail | undefined;
  hasUnsavedChanges?: boolean;
  /** Opens the previous step. Without it, going back leaves the editor. */
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  step,
  race,
  hasUnsavedChanges = false,
  onBack,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  const navigation = useNavigation();
  const [unconfirmedAction, setUnconfirmedAction] = useState<NavigationAction | null>(null);
  const isPublished = race !== undefined && race.status !== 'draft';

  function goBack(action: NavigationAction): void {
    setUnconfirmedAction(null);
    if (onBack) onBack();
    else navigation.dispatch(action);
  }

  usePreventRemove(hasUnsavedChanges || onBack !== undefined, ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (hasUnsavedChanges) setUnconfirmedAction(action);
    else goBack(action);
  });

  return (
    <Screen>
      <TopBar
        leading={onBack ? 'back' : 'close'}
        title={t(isPublished ? 'raceEditor.editTitle' : 'raceEditor.createTitle')}
        trailing={race?.status === 'draft' && <DeleteDraftButton race={race} />}
      />
      <StepIndicator currentStep={step} />
      <ScreenScroll>{children}</ScreenScroll>
      <ActionFooter>{footer}</ActionFooter>
      {unconfirmedAction && (
        <DiscardChangesSheet onConfirm={() => goBack(unconfirmedAction)} onClose={() => setUnconfirmedAction(null)} />
      )}
    </Screen>
  );
}
