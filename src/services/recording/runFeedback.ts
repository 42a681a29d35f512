import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';

import type { Adapters } from '../../adapters/adapters';
import type { RaceProgress, Units } from '../../api/generated';
import { isGpsLost } from '../../domain/runTimeline';
import type { TrackState } from '../../domain/trackFilter';
import { t } from '../../i18n';
import { formatOrdinal, formatSpokenDuration } from '../../i18n/labels';
import { usePreferenceStore } from '../../stores/preferenceStore';
import { logFailure } from './asyncTasks';
import { getTimeline, type LocalRun } from './localRun';

const HAPTICS = {
  checkpoint: () => impactAsync(ImpactFeedbackStyle.Light),
  finish: () => notificationAsync(NotificationFeedbackType.Success),
  gpsLoss: () => notificationAsync(NotificationFeedbackType.Warning),
};

/** Speech and haptics. Each method announces only what has changed, and returns without waiting. */
export interface RunFeedback {
  announceSplit(run: LocalRun, previousState: TrackState, deviceTimeMs: number): void;
  announceGpsLoss(run: LocalRun, deviceTimeMs: number): void;
  announcePassage(progress: RaceProgress, previousProgress: RaceProgress | null): void;
}

function getSplitTimesMs(state: TrackState, units: Units): number[] {
  return units === 'km' ? state.kmTimesMs : state.mileTimesMs;
}

export function createRunFeedback({ location, speech }: Pick<Adapters, 'location' | 'speech'>): RunFeedback {
  let wasGpsLost = false;

  async function speakIfEnabled(text: string): Promise<void> {
    // A background launch can get here before the stored preference has been read.
    if (!usePreferenceStore.persist.hasHydrated()) await usePreferenceStore.persist.rehydrate();
    if (usePreferenceStore.getState().isSpeechEnabled) await speech.speakText(text);
  }

  function speakText(text: string): void {
    void logFailure('speakText', speakIfEnabled(text));
  }

  function playHaptic(name: keyof typeof HAPTICS): void {
    // iOS plays haptics in the foreground only, and a phone in a pocket needs the stronger signal.
    if (location.isInForeground()) void logFailure('playHaptic', HAPTICS[name]());
    else Vibration.vibrate();
  }

  return {
    announceSplit(run, previousState, deviceTimeMs) {
      // After a relaunch, iOS replays the fixes that it held. Their splits are out of date.
      if (isGpsLost(getTimeline(run), deviceTimeMs)) return;
      const { units } = run.record;
      const timesMs = getSplitTimesMs(run.track.state, units);
      if (timesMs.length <= getSplitTimesMs(previousState, units).length) return;
      const timeS = Math.floor((timesMs.at(-1) ?? 0) / 1000);
      const splitS = timeS - Math.floor((timesMs.at(-2) ?? 0) / 1000);
      speakText(
        t(`recording.speech.split.${units}`, {
          count: timesMs.length,
          time: formatSpokenDuration(timeS),
          split: formatSpokenDuration(splitS),
        }),
      );
    },
    announceGpsLoss(run, deviceTimeMs) {
      const isLost = isGpsLost(getTimeline(run), deviceTimeMs);
      if (isLost && !wasGpsLost) playHaptic('gpsLoss');
      wasGpsLost = isLost;
    },
    announcePassage({ passageTimesS, nextCheckpointOrder, raceTimeS, position, athleteCount }, previousProgress) {
      // The first passage is the start line, where a rank means nothing yet.
      if (passageTimesS.length <= Math.max(1, previousProgress?.passageTimesS.length ?? 0)) return;
      const hasFinished = nextCheckpointOrder === null && raceTimeS !== null;
      playHaptic(hasFinished ? 'finish' : 'checkpoint');
      if (hasFinished) speakText(t('recording.speech.finish', { time: formatSpokenDuration(raceTimeS) }));
      if (position !== null && athleteCount !== null)
        speakText(t('recording.speech.rank', { position: formatOrdinal(position), athleteCount }));
    },
  };
}
