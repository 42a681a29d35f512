import { AxiosError, type AxiosResponse } from 'axios';

import { calculateRetryDelayMs } from './retryDelay';

const NOW_MS = Date.parse('2026-10-10T08:00:00Z');
const random = jest.spyOn(Math, 'random');

function buildError(retryAfter?: string) {
  const response = { status: 503, headers: { 'retry-after': retryAfter } };
  return new AxiosError('Unavailable', undefined, undefined, null, response as unknown as AxiosResponse);
}

beforeEach(() => random.mockReturnValue(1));
afterAll(() => random.mockRestore());

test('doubles with each failure, up to a minute', () => {
  const delaysMs = [1, 2, 3, 6, 2000].map((failureCount) => calculateRetryDelayMs(buildError(), failureCount, NOW_MS));

  expect(delaysMs).toEqual([2000, 4000, 8000, 60_000, 60_000]);
});

test('jitter takes off up to half', () => {
  random.mockReturnValue(0);

  expect(calculateRetryDelayMs(buildError(), 3, NOW_MS)).toBe(4000);
});

test.each([
  { retryAfter: '30', expectedMs: 32_000 },
  { retryAfter: 'Sat, 10 Oct 2026 08:01:00 GMT', expectedMs: 62_000 },
  { retryAfter: '86400', expectedMs: 902_000 },
  { retryAfter: 'soon', expectedMs: 2000 },
])('Retry-After "$retryAfter" gives $expectedMs ms', ({ retryAfter, expectedMs }) => {
  expect(calculateRetryDelayMs(buildError(retryAfter), 1, NOW_MS)).toBe(expectedMs);
});
