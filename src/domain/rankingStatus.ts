import type { RankingSummary } from '../api/generated';
import type { StartWindow } from './raceWindow';

export type RankingStatus = 'startList' | 'live' | 'provisional' | 'final';

export function getRankingStatus(race: StartWindow, summary: RankingSummary, nowMs: number): RankingStatus {
  if (summary.status === 'closed') return 'final';
  if (summary.status !== 'running') return 'startList';
  const { onCourse, finished } = summary.sectionCounts;
  const isAwaitingStarts = finished === 0 && nowMs <= Date.parse(race.windowEnd);
  return onCourse > 0 || isAwaitingStarts ? 'live' : 'provisional';
}
