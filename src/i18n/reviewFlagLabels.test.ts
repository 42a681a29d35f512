import { buildRace } from '../../tests/builders';
import type { RunReviewFlag } from '../api/generated';
import { describeReviewFlag } from './reviewFlagLabels';

const { checkpoints } = buildRace();
const PACE_FLAG: RunReviewFlag = { kind: 'implausible_pace', distanceM: 1000, durationS: 120, afterCheckpointIndex: 1 };

test.each<[RunReviewFlag, string, string]>([
  [
    { kind: 'moved_while_paused', distanceM: 480, durationS: 160, afterCheckpointIndex: 3 },
    'Moved 480 m while paused',
    'Paused for 2:40 after Km 3.',
  ],
  [
    { kind: 'short_distance', distanceM: 320, afterCheckpointIndex: 2 },
    'Ran 320 m less than the course',
    'The track falls short after Km 2.',
  ],
  [PACE_FLAG, 'Too fast on foot: 2:00 /km', 'Covered 1.00 km in 2:00 after Km 1.'],
  [{ kind: 'mock_location', pointCount: 12 }, 'Location was simulated', 'The phone marked 12 positions as simulated.'],
  [{ kind: 'late_upload', durationS: 7200 }, 'Arrived after the race closed', 'Uploaded 2 hours after closing.'],
])('gives the figures of %j', (flag, title, message) => {
  expect(describeReviewFlag(flag, checkpoints, 'km')).toEqual({ title, message });
});

test('gives the figures in miles', () => {
  expect(describeReviewFlag(PACE_FLAG, checkpoints, 'mi')).toEqual({
    title: 'Too fast on foot: 3:13 /mi',
    message: 'Covered 0.62 mi in 2:00 after Mi 0.62.',
  });
});
