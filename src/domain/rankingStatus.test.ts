import { buildRace } from '../../tests/builders';
import { buildRankingRow, buildRankingView } from '../../tests/rankingBuilders';
import type { RaceStatus, RankingSection } from '../api/generated';
import { getRankingStatus } from './rankingStatus';

// The window is 8:00 to 10:00.
test.each<[RaceStatus, RankingSection[], string, string]>([
  ['open', ['notStarted'], '07:00', 'startList'],
  ['running', ['notStarted'], '09:00', 'live'],
  ['running', ['finished', 'onCourse'], '11:00', 'live'],
  ['running', ['finished', 'notStarted'], '09:00', 'provisional'],
  ['running', ['dnf'], '11:00', 'provisional'],
  ['closed', ['finished'], '09:00', 'final'],
])('race status %s with athletes %j at %s is shown as %s', (status, sections, time, expected) => {
  const rows = sections.map((section) => buildRankingRow({ section }));
  const { summary } = buildRankingView(rows, { status });

  expect(getRankingStatus(buildRace(), summary, Date.parse(`2026-10-10T${time}:00Z`))).toBe(expected);
});
