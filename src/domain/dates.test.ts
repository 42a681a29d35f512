import { getForeignTimeZoneName, parseLocalWindow } from './dates';

test('reads a window in the time zone of the race', () => {
  const { start } = parseLocalWindow({
    windowStart: '2026-10-10T08:00:00+09:00',
    windowEnd: '2026-10-10T08:30:00+09:00',
  });

  expect(start.getHours()).toBe(8);
});

test('names a time zone that differs from the viewer’s', () => {
  const race = { windowStart: '2026-06-10T08:00:00+10:30', timeZone: 'Australia/Lord_Howe' };

  expect(getForeignTimeZoneName(race)).toBe('Lord Howe');
});
