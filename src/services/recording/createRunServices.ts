import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../../adapters/adapters';
import { createRunStore, type RunStore } from '../../stores/runStore';
import type { Session } from '../session';
import { logFailure } from './asyncTasks';
import { createGpsAcquisition, type GpsAcquisition } from './gpsAcquisition';
import { createRecorder, type Recorder } from './recorder';
import { createRunActions, type RunActions } from './runActions';
import { createRunFeedback } from './runFeedback';
import { createRunNotifier } from './runNotifier';
import { createRunRepository, STORAGE_RETRY_DELAY_MS } from './runRepository';
import { createUploader } from './uploader';

export interface RunServices {
  runStore: RunStore;
  gpsAcquisition: GpsAcquisition;
  recorder: Recorder;
  runActions: RunActions;
}

export function createRunServices(adapters: Adapters, session: Session, queryClient: QueryClient): RunServices {
  const runStore = createRunStore();
  const repository = createRunRepository(runStore, session.store, adapters.clock);
  const feedback = createRunFeedback(adapters);
  const notifier = createRunNotifier(adapters);
  const gpsAcquisition = createGpsAcquisition(adapters, runStore);
  const uploader = createUploader({ clock: adapters.clock, repository, queryClient, feedback }, session, runStore);
  const recorder = createRecorder({ adapters, repository, uploader, gpsAcquisition, feedback, notifier });

  async function restoreRecording(): Promise<void> {
    await logFailure('restoreRecording', recorder.restoreRecording(session.store.getState().userId));
    if (runStore.getState().isRestored) return;
    adapters.clock.scheduleCallback(() => void restoreRecording(), STORAGE_RETRY_DELAY_MS);
  }

  void restoreRecording();
  adapters.location.subscribeToForeground((isInForeground) => {
    if (isInForeground) void restoreRecording();
  });
  session.store.subscribe(({ status }) => {
    if (status !== 'signedIn') return;
    void restoreRecording();
    void uploader.uploadNow();
  });
  adapters.connectivity.subscribe((isOnline) => {
    if (isOnline) void uploader.uploadNow();
  });

  return { runStore, gpsAcquisition, recorder, runActions: createRunActions(repository, recorder, uploader, session) };
}
