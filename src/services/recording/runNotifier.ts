import type { Adapters } from '../../adapters/adapters';
import { formatDistanceWithUnit, formatElapsedTime, joinDetails } from '../../domain/format';
import { calculateMovingTimeS, hasOpenPause, isGpsLost, type RunTimeline } from '../../domain/runTimeline';
import { t } from '../../i18n';
import { createTaskQueue, logFailure } from './asyncTasks';
import { getTimeline, type LocalRun } from './localRun';

// Android posts asynchronously, so an update can appear after the first dismissal.
const SECOND_DISMISSAL_DELAY_MS = 2000;

/** Keeps the persistent notification current. Neither method waits for the operating system. */
export interface RunNotifier {
  updateNotification(run: LocalRun): void;
  dismissNotification(): void;
}

function formatTitle(timeline: RunTimeline, deviceTimeMs: number): string {
  if (hasOpenPause(timeline.pauses)) return t('recording.notification.paused');
  return t(isGpsLost(timeline, deviceTimeMs) ? 'recording.notification.gpsLost' : 'recording.notification.recording');
}

export function createRunNotifier({
  clock,
  runNotification,
}: Pick<Adapters, 'clock' | 'runNotification'>): RunNotifier {
  const enqueueTask = createTaskQueue();
  let lastUpdate: { title: string; deviceTimeMs: number } | null = null;

  function dismissUnlessShown(): void {
    if (!lastUpdate) void logFailure('dismissNotification', enqueueTask(runNotification.dismissNotification));
  }

  return {
    updateNotification(run) {
      const deviceTimeMs = clock.getTimeMs();
      const timeline = getTimeline(run);
      const title = formatTitle(timeline, deviceTimeMs);
      const isCurrent =
        lastUpdate?.title === title &&
        Math.abs(deviceTimeMs - lastUpdate.deviceTimeMs) < runNotification.updateIntervalMs;
      if (isCurrent) return;

      lastUpdate = { title, deviceTimeMs };
      const body = joinDetails(
        formatElapsedTime(calculateMovingTimeS(timeline, deviceTimeMs)),
        formatDistanceWithUnit(run.track.state.distanceM, run.record.units),
      );
      const update = enqueueTask(() => runNotification.showNotification({ title, body }));
      void logFailure('showNotification', update);
    },
    dismissNotification() {
      if (lastUpdate) clock.scheduleCallback(dismissUnlessShown, SECOND_DISMISSAL_DELAY_MS);
      lastUpdate = null;
      dismissUnlessShown();
    },
  };
}
