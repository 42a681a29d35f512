import type * as Api from '../../src/api/generated';
import type { InMemoryApi } from './inMemoryApi';

const ENTRY_URL = '/races/{race_id}/registrations/{bib}';

/** Serves `race` and `entries` by reference, and applies the organizer's decisions to them. */
export function addRosterRoutes(api: InMemoryApi, race: Api.RaceDetail, entries: Api.RosterEntry[]): void {
  function findEntryIndex(path: { bib: string }): number {
    return entries.findIndex(({ bib }) => bib === Number(path.bib));
  }

  function updateEntry(path: { bib: string }, changes: Partial<Api.RosterEntry>): void {
    Object.assign(entries[findEntryIndex(path)] ?? {}, changes);
  }

  api.addRoute<Api.ListRegistrationsData, Api.RosterEntry[]>('GET', '/races/{race_id}/registrations', () => entries);
  api.addRoute<Api.AddGuestData, Api.RosterEntry>('POST', '/races/{race_id}/registrations', ({ body: { name } }) => {
    const entry = { bib: entries.length + 1, name, status: 'registered', isUnderReview: false, isGuest: true } as const;
    entries.push(entry);
    return entry;
  });
  api.addRoute<Api.RemoveRegistrationData, void>('DELETE', ENTRY_URL, ({ path }) => {
    entries.splice(findEntryIndex(path), 1);
  });
  api.addRoute<Api.DisqualifyAthleteData, void>('PUT', `${ENTRY_URL}/disqualification`, ({ path, body }) =>
    updateEntry(path, { status: 'dq', dqReason: body.reason, isUnderReview: false }),
  );
  api.addRoute<Api.UndoDisqualificationData, void>('DELETE', `${ENTRY_URL}/disqualification`, ({ path }) =>
    updateEntry(path, { status: 'registered', dqReason: null }),
  );
  api.addRoute<Api.SetManualTimeData, void>('PUT', `${ENTRY_URL}/manual-time`, ({ path, body }) =>
    updateEntry(path, { status: 'finished', raceTimeS: body.timeS, manualTimeReason: body.reason }),
  );
  api.addRoute<Api.UndoManualTimeData, void>('DELETE', `${ENTRY_URL}/manual-time`, ({ path }) =>
    updateEntry(path, { status: 'registered', raceTimeS: null, manualTimeReason: null }),
  );
  api.addRoute<Api.AcceptResultData, void>('PUT', `${ENTRY_URL}/acceptance`, ({ path }) =>
    updateEntry(path, { isUnderReview: false }),
  );
  api.addRoute<Api.UndoAcceptanceData, void>('DELETE', `${ENTRY_URL}/acceptance`, ({ path }) =>
    updateEntry(path, { isUnderReview: true }),
  );
  api.addRoute<Api.CloseRaceData, void>('POST', '/races/{race_id}/close', () => {
    race.status = 'closed';
  });
}
