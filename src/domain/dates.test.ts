import { formatStartWindow, getForeignTimeZoneName } from './dates';

test('formats a window in the time zone of the race', () => {
  const race = { windowStart: '2026-10-10T08:00:00+09:00', windowEnd: '2026-10-10T08:30:00+09:00' };

  expect(formatStartWindow(race)).toBe('8:00–8:30');
});

test.each([
  ['2026-10-11T23:59:00Z', '3–11 Oct'],
  ['2026-11-29T23:59:00Z', '3 Oct – 29 Nov'],
])('formats a window that ends on %s as %s', (windowEnd, expected) => {
  expect(formatStartWindow({ windowStart: '2026-10-03T00:00:00Z', windowEnd })).toBe(expected);
});

test('names a time zone that differs from the viewer’s', () => {
  const race = { windowStart: '2026-06-10T08:00:00+10:30', timeZone: 'Australia/Lord_Howe' };

  expect(getForeignTimeZoneName(race)).toBe('Lord Howe');
});
