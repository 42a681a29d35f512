import { addClockSample, estimateClockOffsetMs, findSteadyClockOffsetMs } from './clockOffset';

function buildSamples(deviceIntervalMs: number) {
  return Array.from({ length: 8 }, (_, index) => ({
    fixTimeMs: 300_000 + index * 3000,
    deviceTimeMs: index * deviceIntervalMs,
  }));
}

test('the offset comes from the least delayed fix', () => {
  const samples = [
    { fixTimeMs: 100_000, deviceTimeMs: 0 },
    { fixTimeMs: 301_000, deviceTimeMs: 1000 },
    { fixTimeMs: 301_200, deviceTimeMs: 2000 },
  ];

  expect(estimateClockOffsetMs(samples)).toBe(300_000);
});

test('one cached fix that is delivered twice gives no offset', () => {
  const samples = addClockSample([{ fixTimeMs: 5000, deviceTimeMs: 90_000 }], {
    fixTimeMs: 5000,
    deviceTimeMs: 91_000,
  });

  expect(estimateClockOffsetMs(samples)).toBeNull();
});

test('fixes that keep step with the device clock give a steady offset', () => {
  expect(findSteadyClockOffsetMs(buildSamples(3000))).toBe(300_000);
});

test('a backlog of late batches gives no steady offset', () => {
  expect(findSteadyClockOffsetMs(buildSamples(10))).toBeNull();
});
