/** Lays out a ranking from its section counts, so that rows which are not loaded still have an index. */
import type { RankingSection, RankingView, SectionCounts } from '../api/generated';

const SECTION_ORDER: RankingSection[] = ['finished', 'onCourse', 'underReview', 'dnf', 'dq', 'notStarted'];
// Pages start at multiples of the step, so that nearby readers share one encoded page on the server.
const PAGE_STEP_ROW_COUNT = 20;
/** The step that holds the first visible row, and one step on each side of it. */
export const PAGE_ROW_COUNT = 3 * PAGE_STEP_ROW_COUNT;
/** The server's maximum for the `limit` parameter. */
export const MAX_PAGE_ROW_COUNT = 200;

export type EmptyPageReason = 'noAthletes' | 'noMatches' | 'noCategoryAthletes';

export interface SectionStart {
  section: RankingSection;
  rowIndex: number;
}

/** Returns the index of the first row of each section that has rows. */
export function listSectionStarts(counts: SectionCounts): SectionStart[] {
  const starts: SectionStart[] = [];
  let rowIndex = 0;
  for (const section of SECTION_ORDER) {
    if (counts[section] > 0) starts.push({ section, rowIndex });
    rowIndex += counts[section];
  }
  return starts;
}

/** Returns the offset of the page around firstVisibleIndex. It stops advancing once the page holds the last row. */
export function calculatePageOffset(firstVisibleIndex: number, totalCount: number): number {
  const stepIndex = Math.floor(firstVisibleIndex / PAGE_STEP_ROW_COUNT) - 1;
  const lastStepIndex = Math.ceil((totalCount - PAGE_ROW_COUNT) / PAGE_STEP_ROW_COUNT);
  return Math.max(0, Math.min(stepIndex, lastStepIndex)) * PAGE_STEP_ROW_COUNT;
}

/** Returns the number of rows that a page needs to fill a viewport of visibleRowCount rows at any scroll offset. */
export function calculatePageLimit(visibleRowCount: number): number {
  const extraStepCount = Math.floor(visibleRowCount / PAGE_STEP_ROW_COUNT);
  return Math.min(PAGE_ROW_COUNT + extraStepCount * PAGE_STEP_ROW_COUNT, MAX_PAGE_ROW_COUNT);
}

export function findEmptyPageReason({ summary, page }: RankingView, search: string): EmptyPageReason | null {
  if (summary.athleteCount === 0) return 'noAthletes';
  if (page.totalCount > 0) return null;
  return search ? 'noMatches' : 'noCategoryAthletes';
}
