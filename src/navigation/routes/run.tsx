import type { RunPlan } from '../../hooks/useRunPreparation';
import { GpsAcquisitionScreen } from '../../screens/run/GpsAcquisitionScreen';
import { LiveRunScreen } from '../../screens/run/LiveRunScreen';
import { RunSummaryScreen } from '../../screens/run/RunSummaryScreen';
import { StickerScreen } from '../../screens/run/StickerScreen';
import { Stack } from '../stack';

export type RunRoutes = {
  GpsAcquisition: RunPlan & { hasBackgroundLocation: boolean };
  /** Opened by useActiveRunNavigation only. */
  LiveRun: { runId: string };
  RunSummary: { runId: string; isJustFinished?: boolean };
  Sticker: { runId: string };
};

export const runScreens = (
  <Stack.Group>
    <Stack.Screen name="GpsAcquisition" component={GpsAcquisitionScreen} options={{ animation: 'slide_from_bottom' }} />
    <Stack.Screen name="LiveRun" component={LiveRunScreen} options={{ animation: 'fade', gestureEnabled: false }} />
    <Stack.Screen name="RunSummary" component={RunSummaryScreen} />
    <Stack.Screen name="Sticker" component={StickerScreen} options={{ animation: 'slide_from_bottom' }} />
  </Stack.Group>
);
