import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import {
  createPhone,
  failStorageWrites,
  listRunStorageKeys,
  type Phone,
  RACE_TARGET,
  repairStorage,
} from '../../../tests/recordingEnvironment';
import { collectFixes, finishRun, flushPromises, moveRunner, startRun } from '../../../tests/runner';
import { getRun } from '../../api/generated';

const SEED = 20_261_010;
const SCENARIO_COUNT = 100;

interface Scenario {
  phone: Phone;
  /** The timestamps of the fixes that the server must end up with. */
  expectedTimesMs: number[];
  /** How many of them storage holds. A kill loses the rest, unless they were uploaded. */
  storedCount: number;
  hasServerOnlyPoints: boolean;
}

async function deliverFixes({ phone, expectedTimesMs }: Scenario, batchCount: number, batchSize: number) {
  for (let batch = 0; batch < batchCount; batch++) {
    const fixes = collectFixes(phone, batchSize, 3.3);
    expectedTimesMs.push(...fixes.map((fix) => fix.timestampMs));
    await phone.adapters.location.deliverFixes(fixes);
  }
}

const EVENTS: Record<string, (scenario: Scenario, size: number) => unknown> = {
  run: (scenario, size) => deliverFixes(scenario, size, 1),
  deliverLate: (scenario, size) => deliverFixes(scenario, 1, size * 3),
  pause: ({ phone }) => phone.services.recorder.pauseRun(),
  resume: ({ phone }) => phone.services.recorder.resumeRun(),
  kill(scenario, size) {
    const uploadedCount = scenario.phone.server.runs[0]!.points.length;
    if (uploadedCount > scenario.storedCount) scenario.hasServerOnlyPoints = true;
    scenario.expectedTimesMs.length = Math.max(scenario.storedCount, uploadedCount);
    return scenario.phone.relaunchApp(size);
  },
  failStorageWrites,
  repairStorage,
  disconnect: ({ phone }) => phone.adapters.connectivity.setOnline(false),
  reconnect: ({ phone }) => phone.adapters.connectivity.setOnline(true),
  timeOut: ({ phone }) => phone.faults.push({ type: 'timeout' }),
  loseResponse: ({ phone }) => phone.faults.push({ type: 'lostResponse' }),
  answer503: ({ phone }) => phone.faults.push({ type: 'status', status: 503 }),
};

const eventArbitrary = fc.record({
  name: fc.constantFrom('run', 'run', 'run', ...Object.keys(EVENTS)),
  size: fc.integer({ min: 1, max: 45 }),
});

test('under pauses, kills, failed writes and network faults the server gets each stored point once and agrees with the phone', async () => {
  const property = fc.asyncProperty(fc.array(eventArbitrary, { maxLength: 40, size: 'max' }), async (events) => {
    repairStorage();
    await AsyncStorage.clear();
    const phone = await createPhone();
    const startMs = phone.adapters.clock.getTimeMs();
    await startRun(phone, RACE_TARGET);
    await moveRunner(phone, 1, 3.3);
    const scenario = { phone, expectedTimesMs: [startMs, startMs + 1000], storedCount: 2, hasServerOnlyPoints: false };

    for (const { name, size } of events) {
      await EVENTS[name]?.(scenario, size);
      await flushPromises();
      if (!phone.getState().hasStorageError) scenario.storedCount = scenario.expectedTimesMs.length;
    }
    phone.faults.length = 0;
    phone.adapters.connectivity.setOnline(false);
    const runId = await finishRun(phone);
    const { distanceM, movingTimeS } = phone.getState().unsentRuns[0]!.summary;
    phone.adapters.connectivity.setOnline(true);
    await flushPromises();

    expect(phone.server.runs[0]?.points.map((point) => point.t)).toEqual(scenario.expectedTimesMs);
    const expectedFigures = scenario.hasServerOnlyPoints ? { movingTimeS } : { distanceM, movingTimeS };
    expect((await getRun({ path: { run_id: runId } })).data).toMatchObject(expectedFigures);
    expect(await listRunStorageKeys()).toEqual([]);
  });

  await fc.assert(property, { seed: SEED, numRuns: SCENARIO_COUNT });
});
