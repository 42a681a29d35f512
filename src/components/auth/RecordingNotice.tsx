import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useRunStore } from '../../hooks/useRunStore';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { ActionButton, ConfirmationSheet, InlineNotice } from '../common';

/** Shown when the session ended in mid-run. A runner who cannot sign in again must still be able to stop location. */
export function RecordingNotice(): ReactElement | null {
  const { recorder } = useServices();
  const isRecording = useRunStore((state) => state.isRecording);
  const [isConfirming, setIsConfirming] = useState(false);
  const finish = useMutation({ mutationFn: recorder.finishRun });
  if (!isRecording) return null;

  return (
    <InlineNotice
      tone="success"
      icon="radio-button-on"
      title={t('auth.recording.title')}
      message={t('auth.recording.message')}
    >
      <ActionButton
        isCompact
        variant="outline"
        label={t('auth.recording.stop')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon="stop"
          tone="warning"
          title={t('auth.recording.stopTitle')}
          message={t('auth.recording.stopMessage')}
          confirmLabel={t('auth.recording.finish')}
          isBusy={finish.isPending}
          error={finish.error}
          onConfirm={finish.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </InlineNotice>
  );
}
