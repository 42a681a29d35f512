import { buildRace } from '../../tests/builders';
import { buildAthleteSplits, buildRankingRow } from '../../tests/rankingBuilders';
import { calculateLegPaces, findSplitsNotice, selectPassages } from './athleteSplits';

const { checkpoints } = buildRace();

test('averages the pace across a missed checkpoint', () => {
  expect(calculateLegPaces({ checkpoints, passageTimesS: [0, 300, null, 920], positions: [] })).toEqual([
    { endDistanceM: 1000, paceSPerKm: 300 },
    { endDistanceM: 3000, paceSPerKm: 310 },
  ]);
});

test('leaves the untimed checkpoints out of a manual result', () => {
  const splits = buildAthleteSplits({
    row: buildRankingRow({ isManual: true }),
    passageTimesS: [0, 300, null, null, null, 1500],
  });

  const passages = selectPassages(splits, checkpoints);

  expect(passages.checkpoints.map(({ order }) => order)).toEqual([0, 1, 5]);
  expect(passages.passageTimesS).toEqual([0, 300, 1500]);
});

test.each([
  { section: 'finished', expected: null },
  { section: 'underReview', expected: 'underReview' },
  { section: 'dq', expected: 'dq' },
] as const)('splits in section $section have the notice $expected', ({ section, expected }) => {
  expect(findSplitsNotice(buildAthleteSplits({ row: buildRankingRow({ section }) }), 'running')).toBe(expected);
});

test.each([
  { raceStatus: 'running', expected: 'notStarted' },
  { raceStatus: 'closed', expected: 'didNotStart' },
] as const)('splits without passages in a $raceStatus race have the notice $expected', ({ raceStatus, expected }) => {
  const splits = buildAthleteSplits({ row: buildRankingRow({ section: 'notStarted' }), passageTimesS: [] });

  expect(findSplitsNotice(splits, raceStatus)).toBe(expected);
});
