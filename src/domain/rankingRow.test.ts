import { buildRankingRow } from '../../tests/rankingBuilders';
import { calculateCheckpointProgress, getLivePositionChange, hasRankedTime } from './rankingRow';

test.each([
  { position: 1, lastCheckpointOrder: 0, timeS: 0, expected: false },
  { position: 1, lastCheckpointOrder: 1, timeS: 240, expected: true },
  { position: null, lastCheckpointOrder: 1, timeS: 240, expected: false },
])('position $position at checkpoint $lastCheckpointOrder has a ranked time: $expected', ({ expected, ...fields }) => {
  expect(hasRankedTime(buildRankingRow(fields))).toBe(expected);
});

test.each([
  { section: 'onCourse', expected: 2 },
  { section: 'finished', expected: 0 },
] as const)('shows a position change of $expected in section $section', ({ section, expected }) => {
  expect(getLivePositionChange(buildRankingRow({ section, positionChange: 2 }))).toBe(expected);
});

test('has one segment for each checkpoint after the start', () => {
  const row = buildRankingRow({ lastCheckpointOrder: 3, missedCheckpointOrders: [2] });

  expect(calculateCheckpointProgress(row, 6).segmentStates).toEqual(['passed', 'missed', 'passed', 'later', 'later']);
});

test('has a percentage and no segments on a course of 21 checkpoints', () => {
  const row = buildRankingRow({ lastCheckpointOrder: 5 });

  expect(calculateCheckpointProgress(row, 21)).toEqual({ passedPercent: 25, segmentStates: null });
});
