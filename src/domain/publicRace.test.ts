import { buildRankingRow, buildRankingView } from '../../tests/rankingBuilders';
import type { RaceStatus, RankingSection } from '../api/generated';
import { isRegistrationPossible, listCheckpointCounts } from './publicRace';

const RACE = { windowStart: '2026-10-10T08:00:00Z', windowEnd: '2026-10-10T10:00:00Z', athleteLimit: 2 };

function buildSummary(status: RaceStatus, sections: RankingSection[]) {
  const rows = sections.map((section) => buildRankingRow({ section }));
  return buildRankingView(rows, { status }).summary;
}

function parseRaceDayTime(time: string) {
  return Date.parse(`2026-10-10T${time}:00Z`);
}

test.each<[RaceStatus, string, boolean]>([
  ['open', '07:00', true],
  ['running', '10:00', true],
  ['running', '10:01', false],
  ['closed', '09:00', false],
])('with race status %s at %s, registration is possible: %s', (status, time, expected) => {
  expect(isRegistrationPossible(RACE, buildSummary(status, ['notStarted']), parseRaceDayTime(time))).toBe(expected);
});

test('registration is impossible at the athlete limit', () => {
  const summary = buildSummary('open', ['notStarted', 'notStarted']);

  expect(isRegistrationPossible(RACE, summary, parseRaceDayTime('07:00'))).toBe(false);
});

test('lists every checkpoint of a short course, from the finish', () => {
  expect(listCheckpointCounts([0, 3])).toEqual([
    { order: 1, athleteCount: 3 },
    { order: 0, athleteCount: 0 },
  ]);
});

test('omits the checkpoints without athletes on a long course', () => {
  expect(listCheckpointCounts([0, 0, 0, 0, 7, 0, 0, 0, 0])).toEqual([{ order: 4, athleteCount: 7 }]);
});
