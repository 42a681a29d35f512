import { buildPresetDates, changeStartDate, parseTargetKm } from './challengeForm';

test.each([
  ['100', 100],
  [' 42,2 ', 42.2],
  ['42.195', 42.195],
  ['1,000', 1000],
  ['2.027', 2027],
  ['1 500 km', 1500],
  ['50K', 50],
  ['1000 miles', 1609.344],
  ['km', null],
  ['-5', null],
  ['', null],
])('reads the target "%s" as %p km', (text, expectedKm) => {
  expect(parseTargetKm(text, 'km')).toBe(expectedKm);
});

test('reads a target without a unit in the user’s units', () => {
  expect(parseTargetKm('100', 'mi')).toBeCloseTo(160.9344);
});

test.each([
  ['sevenDays', '2027-01-31', '2027-02-06'],
  ['thirtyDays', '2027-01-31', '2027-03-01'],
  ['thisMonth', '2027-01-01', '2027-01-31'],
  ['nextMonth', '2027-02-01', '2027-02-28'],
] as const)('on 31 January, the preset %s is %s to %s', (preset, startDate, endDate) => {
  expect(buildPresetDates(preset, '2027-01-31')).toEqual({ startDate, endDate });
});

test.each([
  ['2026-10-07', '2026-10-07'],
  ['2026-10-08', '2026-10-14'],
])('moving the start of 1–7 October to %s gives the end %s', (startDate, endDate) => {
  expect(changeStartDate({ startDate: '2026-10-01', endDate: '2026-10-07' }, startDate)).toEqual({
    startDate,
    endDate,
  });
});
