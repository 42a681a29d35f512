import { findLeg, getCheckpointState } from './checkpoints';

const PASSAGE_TIMES_S = [0, 298, null, 879];

test('derives the state of each checkpoint from the passages', () => {
  const states = [1, 2, 4, 5].map((order) => getCheckpointState(order, PASSAGE_TIMES_S));

  expect(states).toEqual(['passed', 'missed', 'next', 'later']);
});

test('measures the leg after a missed checkpoint from the previous passage', () => {
  expect(findLeg(3, PASSAGE_TIMES_S)).toEqual({ fromOrder: 1, splitS: 581 });
});

test('gives a missed checkpoint no leg', () => {
  expect(findLeg(2, PASSAGE_TIMES_S)).toBeNull();
});
