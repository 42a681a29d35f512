import { changeDate, changeEndTime, changeStartTime, createDefaultSchedule, readSchedule } from './raceSchedule';

const MORNING = { date: '2026-12-31', startTime: '08:00:00', endDate: '2026-12-31', endTime: '10:00:00' };

test('a live race defaults to 8:00 to 10:00', () => {
  expect(createDefaultSchedule('live', '2026-12-31')).toEqual(MORNING);
});

test('a virtual race defaults to seven whole days', () => {
  expect(createDefaultSchedule('virtual', '2026-12-31')).toEqual({
    date: '2026-12-31',
    startTime: '00:00:00',
    endDate: '2027-01-06',
    endTime: '23:59:59',
  });
});

test('reads a window in the time zone of the race', () => {
  const race = { windowStart: '2026-12-31T08:00:00+13:00', windowEnd: '2026-12-31T10:00:00+13:00' };

  expect(readSchedule(race)).toEqual(MORNING);
});

test('a new date keeps the number of days', () => {
  expect(changeDate({ ...MORNING, endDate: '2027-01-02' }, '2027-02-27').endDate).toBe('2027-03-01');
});

test('a new start time keeps the duration, also past midnight', () => {
  expect(changeStartTime(MORNING, '23:30:00')).toMatchObject({ endDate: '2027-01-01', endTime: '01:30:00' });
});

test('an end time before the start time falls on the next day', () => {
  expect(changeEndTime(MORNING, '00:15:00').endDate).toBe('2027-01-01');
});

test('an end time after the start time falls on the race date', () => {
  expect(changeEndTime({ ...MORNING, endDate: '2027-01-01' }, '09:00:00').endDate).toBe('2026-12-31');
});
