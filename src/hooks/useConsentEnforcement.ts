import { useEffect } from 'react';

import { logFailure } from '../services/recording/asyncTasks';
import { useProfile } from './useProfile';
import { useRunStore } from './useRunStore';
import { useServices } from './useServices';

/** Ends the run in progress when the profile reports a withdrawal that was made on another phone. */
export function useConsentEnforcement(): void {
  const { recorder } = useServices();
  const hasConsent = useProfile().consentAt !== null;
  const isRecording = useRunStore((state) => state.isRecording);

  useEffect(() => {
    if (isRecording && !hasConsent) void logFailure('finishRun', recorder.finishRun());
  }, [isRecording, hasConsent, recorder]);
}
