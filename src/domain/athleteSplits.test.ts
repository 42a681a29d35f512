import { buildRace } from '../../tests/builders';
import { buildAthleteSplits, buildRankingRow } from '../../tests/rankingBuilders';
import { calculateLegPaces, selectPassages } from './athleteSplits';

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
