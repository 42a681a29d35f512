import { buildRace } from '../../tests/builders';
import { buildRaceProgress } from '../../tests/runner';
import type { RaceProgress } from '../api/generated';
import { estimateNextCheckpoint } from './checkpointEstimate';

const { checkpoints } = buildRace();

function buildStanding(progress: Partial<RaceProgress>, runDistanceM: number) {
  return { ...buildRaceProgress(progress), runDistanceM, positionGain: 0 };
}

test('uses the run’s distance before the server has answered', () => {
  expect(estimateNextCheckpoint(checkpoints, null, 1250)).toEqual({ order: 2, remainingM: 750, legFraction: 0.25 });
});

test('continues from the server’s progress, which leaves out a warm-up', () => {
  const standing = buildStanding({ nextCheckpointOrder: 4, progressM: 3400 }, 3900);

  expect(estimateNextCheckpoint(checkpoints, standing, 3920)).toMatchObject({ order: 4, remainingM: 580 });
});

test('moves past checkpoints by distance while offline', () => {
  const standing = buildStanding({ nextCheckpointOrder: 1, progressM: 500 }, 500);

  expect(estimateNextCheckpoint(checkpoints, standing, 2100)).toMatchObject({ order: 3, remainingM: 900 });
});

test('stays on the finish until the server reports its passage', () => {
  expect(estimateNextCheckpoint(checkpoints, null, 5300)).toEqual({ order: 5, remainingM: 0, legFraction: 1 });
});

test('has no next checkpoint after the finish passage', () => {
  expect(estimateNextCheckpoint(checkpoints, buildStanding({ nextCheckpointOrder: null }, 5000), 5000)).toBeNull();
});
