import { isRetryableError } from './apiFailure';

test.each([
  [408, true],
  [422, false],
  [429, true],
  [500, true],
])('status %d is retryable: %s', (status, expected) => {
  expect(isRetryableError({ isAxiosError: true, response: { status } })).toBe(expected);
});
