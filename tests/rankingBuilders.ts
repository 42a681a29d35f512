import type { AthleteSplits, RankingRow, RankingSummary, RankingView } from '../src/api/generated';

/** The winner of the race of buildRace, in 20:00. */
export function buildRankingRow(overrides: Partial<RankingRow> = {}): RankingRow {
  return {
    bib: 8,
    name: 'Teo Mercado',
    categoryName: 'M 18–29',
    section: 'finished',
    position: 1,
    positionChange: 0,
    lastCheckpointOrder: 5,
    missedCheckpointOrders: [],
    timeS: 1200,
    paceSPerKm: 240,
    gapS: 0,
    isManual: false,
    ...overrides,
  };
}

export function buildRankingView(rows: RankingRow[], summary: Partial<RankingSummary> = {}): RankingView {
  const sectionCounts = { finished: 0, onCourse: 0, underReview: 0, dnf: 0, dq: 0, notStarted: 0 };
  for (const row of rows) sectionCounts[row.section] += 1;
  return {
    summary: { status: 'running', athleteCount: rows.length, sectionCounts, lastCheckpointCounts: [], ...summary },
    page: { offset: 0, totalCount: rows.length, sectionCounts, rows },
    pinnedRow: null,
  };
}

export function buildAthleteSplits(overrides: Partial<AthleteSplits> = {}): AthleteSplits {
  return {
    row: buildRankingRow(),
    categoryPosition: 1,
    athleteCount: 40,
    source: 'phone',
    passageTimesS: [0, 240, 480, 720, 960, 1200],
    passagePositions: [null, 1, 1, 1, 1, 1],
    ...overrides,
  };
}
