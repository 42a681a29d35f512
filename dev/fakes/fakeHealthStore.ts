import { showMessage } from 'react-native-flash-message';
import { createStore, type StoreApi } from 'zustand';

import type { HealthAccess, HealthStoreAdapter } from '../../src/adapters/healthStore/types';
import type { FakeClockAdapter } from './fakeClock';
import { buildSampleWorkouts } from './sampleWorkouts';

export type HealthCondition = HealthAccess | 'empty' | 'failing';

export interface FakeHealthStoreAdapter extends HealthStoreAdapter {
  store: StoreApi<{ condition: HealthCondition }>;
}

/** Serves the sample workouts. The user always releases a withheld route. */
export function createFakeHealthStoreAdapter(clock: FakeClockAdapter): FakeHealthStoreAdapter {
  const store = createStore<{ condition: HealthCondition }>(() => ({ condition: 'granted' }));
  let hasRequestedAccess = false;

  return {
    store,
    provider: 'healthConnect',
    async requestAccess() {
      hasRequestedAccess = true;
    },
    async readWorkouts(sinceMs) {
      const { condition } = store.getState();
      if (!hasRequestedAccess) throw new Error('readWorkouts was called before requestAccess');
      if (condition === 'failing') throw new Error('The fake health store has condition=failing');
      if (condition === 'empty') return { access: 'granted', workouts: [] };
      if (condition !== 'granted') return { access: condition, workouts: [] };

      const workouts = buildSampleWorkouts(clock.getTimeMs())
        .map(({ workout, isRouteWithheld }) => (isRouteWithheld ? { ...workout, points: null } : workout))
        .filter(({ startedAtMs }) => startedAtMs >= sinceMs);
      return { access: 'granted', workouts };
    },
    async requestRoute(workoutId) {
      const sample = buildSampleWorkouts(clock.getTimeMs()).find(({ workout }) => workout.id === workoutId);
      return sample?.workout.points ?? null;
    },
    async openHealthApp() {
      showMessage({ message: 'Health Connect', description: 'In the preview, the dev panel sets health data.' });
    },
  };
}
