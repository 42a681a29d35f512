import type { RosterEntry } from '../src/api/generated';

export function buildRosterEntry(overrides: Partial<RosterEntry> = {}): RosterEntry {
  return { bib: 1, name: 'Zoë Müller', status: 'registered', isUnderReview: false, isGuest: false, ...overrides };
}

export function buildFlaggedEntry(overrides: Partial<RosterEntry> = {}): RosterEntry {
  return buildRosterEntry({
    bib: 17,
    name: 'Cal Winslow',
    status: 'finished',
    raceTimeS: 1503,
    isUnderReview: true,
    review: {
      runId: 'run-17',
      isAccepted: false,
      flags: [{ kind: 'moved_while_paused', distanceM: 480, durationS: 160, afterCheckpointIndex: 3 }],
    },
    ...overrides,
  });
}
