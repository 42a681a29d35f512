import { buildWeeks } from '../../tests/activityBuilders';
import { advanceWeeks } from './weeks';

test('keeps stored weeks until Sunday', () => {
  const weeks = buildWeeks([24.6]);

  expect(advanceWeeks(weeks, '2026-10-11')).toEqual(weeks);
});

test('starts an empty week on Monday', () => {
  const weeks = advanceWeeks(buildWeeks([24]), '2026-10-12');

  expect(weeks.slice(10)).toMatchObject([
    { startDate: '2026-10-05', distanceM: 24_000 },
    { startDate: '2026-10-12', distanceM: 0 },
  ]);
});

test('drops every stored week after half a year', () => {
  const weeks = advanceWeeks(buildWeeks([24]), '2027-04-10');

  expect(weeks.map(({ distanceM }) => distanceM)).toEqual(Array(12).fill(0));
});
