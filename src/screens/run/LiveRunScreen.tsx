import { useFocusEffect, usePreventRemove } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useCallback } from 'react';

import { Column, Screen, ScreenScroll } from '../../components/common';
import { LiveDistance } from '../../components/running/LiveDistance';
import { LiveMetrics } from '../../components/running/LiveMetrics';
import { LiveRunHeader } from '../../components/running/LiveRunHeader';
import { LiveRunMap } from '../../components/running/LiveRunMap';
import { LiveRunNotice } from '../../components/running/LiveRunNotice';
import { RaceProgressCard } from '../../components/running/RaceProgressCard';
import { RunControls } from '../../components/running/RunControls';
import type { RunTarget } from '../../domain/runTarget';
import { isGpsLost } from '../../domain/runTimeline';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBanner } from '../../hooks/useBanner';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useRunStore } from '../../hooks/useRunStore';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';
import type { RunStoreState } from '../../stores/runStore';

const SIGNAL_REFRESH_INTERVAL_MS = 1000;

function selectIsGpsLost({ activeRun }: RunStoreState, nowMs: number): boolean {
  return activeRun !== null && isGpsLost(activeRun, nowMs);
}

/** Selects only what rarely changes. Each part selects its own figures, so that a fix renders just those parts. */
function LiveRun({ target }: { target: RunTarget }): ReactElement {
  const { recorder } = useServices();
  const isCompact = useIsShortScreen();
  const isPaused = useRunStore(({ activeRun }) => activeRun?.isPaused ?? false);
  const isSignalLost = useRunStore(selectIsGpsLost, SIGNAL_REFRESH_INTERVAL_MS);
  useAnnouncement(t(isPaused ? 'run.live.announcements.paused' : 'run.live.announcements.resumed'));

  function togglePause(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    void (isPaused ? recorder.resumeRun() : recorder.pauseRun());
  }

  function finishRun(): void {
    void notificationAsync(NotificationFeedbackType.Success);
    void recorder.finishRun();
  }

  return (
    <>
      {/* It scrolls only with large text. Otherwise the map absorbs every change of height. */}
      <ScreenScroll alwaysBounceVertical={false} contentContainerStyle={{ gap: 10, paddingBottom: isCompact ? 8 : 24 }}>
        <LiveRunHeader target={target} isGpsLost={isSignalLost} />
        <LiveRunNotice isGpsLost={isSignalLost} />
        <LiveRunMap isPaused={isPaused} isGpsLost={isSignalLost} />
        <Column gap={4} style={{ marginBottom: isCompact ? 0 : 6 }}>
          <LiveDistance hasRank={target.kind === 'race'} isPaused={isPaused} isCompact={isCompact} />
          <LiveMetrics isPaused={isPaused} isGpsLost={isSignalLost} />
        </Column>
        {target.kind === 'race' && <RaceProgressCard race={target.race} />}
      </ScreenScroll>
      <RunControls isPaused={isPaused} onTogglePause={togglePause} onFinish={finishRun} />
    </>
  );
}

export function LiveRunScreen({ navigation, route }: StackScreenProps<'LiveRun'>): ReactElement {
  const { runId } = route.params;
  const showBanner = useBanner();
  const target = useRunStore(({ activeRun }) => activeRun?.target);
  const isInProgress = target !== undefined;

  usePreventRemove(isInProgress, () => showBanner({ tone: 'neutral', title: t('run.live.cannotLeave') }));
  // The run can also end without Finish: when consent is withdrawn, or at the recording limit.
  useFocusEffect(
    useCallback(() => {
      if (!isInProgress) navigation.replace('RunSummary', { runId, isJustFinished: true });
    }, [isInProgress, navigation, runId]),
  );

  return <Screen>{target && <LiveRun target={target} />}</Screen>;
}
