import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/common';
import { joinDetails } from '../../src/domain/format';
import { PanelSection } from './PanelSection';
import type { DevEnvironment } from './types';

/** What a phone would show in its status bar and say aloud. */
export function DeviceOutput({ adapters }: DevEnvironment): ReactElement {
  const notification = useStore(adapters.runNotification.store, (state) => state.content);
  const spokenText = useStore(adapters.speech.store, (state) => state.spokenTexts.slice(-2).join(' '));
  return (
    <>
      {notification ? (
        <PanelSection title="Run notification">
          <AppText variant="caption">{joinDetails(notification.title, notification.body)}</AppText>
        </PanelSection>
      ) : null}
      {spokenText ? (
        <PanelSection title="Last spoken">
          <AppText variant="caption">{spokenText}</AppText>
        </PanelSection>
      ) : null}
    </>
  );
}
