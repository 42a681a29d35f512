/** Drives the fake clock and the fake location as a runner would. docs/recording.md explains its two clocks. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Fix } from '../../src/domain/fix';
import { calculateDistanceM } from '../../src/domain/geo';
import type { RunTarget } from '../../src/domain/runTarget';
import { createTaskQueue } from '../../src/services/recording/asyncTasks';
import type { RunStore } from '../../src/stores/runStore';
import type { FakeAdapters } from '../fakeAdapters';
import { buildSimulatedRoute } from './simulatedRoute';
import { chooseStartTimeMs, extendTimeSpan, type TimeSpan } from './startTime';
import type { RunnerSpeed, SimulatorControls } from './types';

export const FAST_FORWARD_FACTOR = 25;
const FIX_INTERVAL_MS = 1000;
const MAX_BATCH_FIX_COUNT = 20;
const MEAN_PACE_S_PER_KM = 292;

interface SimulatorState {
  speed: RunnerSpeed;
  coveredM: number;
  /** How far fast-forward has moved the device clock ahead of real time. */
  leadMs: number;
  /** The clock of the fixes minus the device clock. */
  clockOffsetMs: number;
  runStartMs: number;
  usedSpan: TimeSpan | null;
}

export interface Simulator extends SimulatorControls {
  store: StoreApi<SimulatorState>;
  /** Catches up with real time. Call it several times a second. */
  advanceTo(realTimeMs: number): Promise<void>;
}

function calculateStepM(coveredM: number): number {
  const paceSPerKm = MEAN_PACE_S_PER_KM + 14 * Math.sin(coveredM / 610) + 8 * Math.sin(coveredM / 97);
  return FIX_INTERVAL_MS / paceSPerKm;
}

export function createSimulator(adapters: FakeAdapters, runStore: RunStore, speed: RunnerSpeed): Simulator {
  const { clock, connectivity, healthStore, location, runNotification } = adapters;
  const initialState: SimulatorState = {
    speed,
    coveredM: 0,
    leadMs: 0,
    clockOffsetMs: 0,
    runStartMs: 0,
    usedSpan: null,
  };
  // Persisted, so that a reload in mid-run continues from the same position and time.
  const store = createStore(
    persist(() => initialState, { name: 'dev:simulator', storage: createJSONStorage(() => AsyncStorage) }),
  );
  const enqueueTask = createTaskQueue();
  let route = buildSimulatedRoute({ kind: 'free' });
  let realTimeMs = clock.getTimeMs();
  let timeSinceFixMs = 0;
  const batch: Fix[] = [];

  function updateState(changes: Partial<SimulatorState>): void {
    store.setState(changes);
    const { coveredM, leadMs, clockOffsetMs } = store.getState();
    location.store.setState({ position: route.findPosition(coveredM), clockOffsetMs });
    clock.setTimeMs(realTimeMs + leadMs);
  }

  /** Moves the runner by `stepM` and the clock by `skippedMs`, then takes a fix. */
  async function takeStep(stepM: number, skippedMs: number): Promise<void> {
    const { coveredM, leadMs } = store.getState();
    updateState({ coveredM: Math.min(coveredM + stepM, route.lengthM), leadMs: leadMs + skippedMs });
    timeSinceFixMs = 0;
    const fix = location.buildFix();
    if (fix) batch.push(fix);
    if (batch.length === MAX_BATCH_FIX_COUNT) await location.deliverFixes(batch.splice(0));
  }

  function enqueueSteps(takeSteps: () => Promise<void>): Promise<void> {
    return enqueueTask(() => takeSteps().then(() => location.deliverFixes(batch.splice(0))));
  }

  async function followRealTime(timeMs: number): Promise<void> {
    if (!store.persist.hasHydrated()) return;
    const elapsedMs = timeMs - realTimeMs;
    const state = store.getState();
    realTimeMs = timeMs;
    timeSinceFixMs += elapsedMs;
    clock.setTimeMs(realTimeMs + state.leadMs);
    if (!location.store.getState().isRegistered) return;

    const isMoving =
      state.speed !== 'still' && !runStore.getState().activeRun?.isPaused && state.coveredM < route.lengthM;
    if (isMoving && state.speed === 'fast') {
      const stepCount = Math.round((Math.min(elapsedMs, FIX_INTERVAL_MS) * FAST_FORWARD_FACTOR) / FIX_INTERVAL_MS);
      for (let step = 0; step < stepCount; step++) {
        await takeStep(calculateStepM(store.getState().coveredM), Math.max(0, FIX_INTERVAL_MS - timeSinceFixMs));
      }
    } else if (timeSinceFixMs >= FIX_INTERVAL_MS) {
      await takeStep(isMoving ? (calculateStepM(state.coveredM) * timeSinceFixMs) / FIX_INTERVAL_MS : 0, 0);
    }
  }

  async function coverDistance(distanceM: number, paceSPerKm: number): Promise<void> {
    // Distance counts from a fix, so one is taken before the runner moves.
    await takeStep(0, 1);
    let measuredM = 0;
    while (measuredM < distanceM && store.getState().coveredM < route.lengthM) {
      const { position } = location.store.getState();
      await takeStep(FIX_INTERVAL_MS / paceSPerKm, FIX_INTERVAL_MS);
      measuredM += calculateDistanceM(position, location.store.getState().position);
    }
  }

  function moveToStart(target: RunTarget): void {
    route = buildSimulatedRoute(target);
    const runStartMs = chooseStartTimeMs(target, store.getState().usedSpan, clock.getTimeMs());
    updateState({ coveredM: 0, runStartMs, clockOffsetMs: runStartMs - clock.getTimeMs() });
  }

  function returnToRealTime(): void {
    const { usedSpan, runStartMs, clockOffsetMs } = store.getState();
    const runSpan = { startMs: runStartMs, endMs: clock.getTimeMs() + clockOffsetMs };
    updateState({ leadMs: 0, usedSpan: extendTimeSpan(usedSpan, runSpan, realTimeMs) });
  }

  runStore.subscribe(({ acquisition, activeRun }, previous) => {
    if (acquisition && !previous.acquisition && !activeRun) moveToStart(acquisition.target);
    if (activeRun && !previous.activeRun) route = buildSimulatedRoute(activeRun.target);
  });
  location.store.subscribe(({ isRegistered }, previous) => {
    if (isRegistered && !previous.isRegistered) timeSinceFixMs = FIX_INTERVAL_MS;
    if (!isRegistered && previous.isRegistered) returnToRealTime();
  });

  return {
    store,
    advanceTo: (timeMs) => enqueueSteps(() => followRealTime(timeMs)),
    runDistance: (distanceM, paceSPerKm) => enqueueSteps(() => coverDistance(distanceM, paceSPerKm)),
    advanceTime: (durationS) =>
      enqueueSteps(async () => {
        for (let second = 0; second < durationS; second++) await takeStep(0, FIX_INTERVAL_MS);
      }),
    setConditions({ speed: newSpeed, isOnline, areNotificationsAllowed, healthCondition, ...locationConditions }) {
      location.store.setState(locationConditions);
      if (newSpeed) store.setState({ speed: newSpeed });
      if (healthCondition) healthStore.store.setState({ condition: healthCondition });
      if (isOnline !== undefined) connectivity.setOnline(isOnline);
      if (areNotificationsAllowed !== undefined) runNotification.store.setState({ isAllowed: areNotificationsAllowed });
    },
  };
}
