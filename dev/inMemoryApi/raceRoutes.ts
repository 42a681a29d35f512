import type {
  GetMyRacesData,
  GetRaceByCodeData,
  GetRaceData,
  ListOpenRacesData,
  ListPastRacesData,
  MyRaces,
  OwnRegistration,
  RaceDetail,
  RacePage,
  RaceSummary,
  RegisterForRaceData,
  SearchRacesData,
  WithdrawFromRaceData,
} from '../../src/api/generated';
import { ApiRefusal, type InMemoryApi } from './inMemoryApi';

function summarizeRace(race: RaceDetail): RaceSummary {
  return { ...race, thumbnail: race.course?.outline ?? [] };
}

function addRegistration(race: RaceDetail): OwnRegistration {
  if (race.registrationCount >= race.effectiveAthleteLimit) {
    throw new ApiRefusal(409, 'race_full', { athleteLimit: race.effectiveAthleteLimit });
  }
  race.registrationCount += 1;
  race.registration = {
    id: `registration-${race.registrationCount}`,
    bib: race.registrationCount,
    categoryId: race.categories[0]?.id ?? null,
    status: 'registered',
    isUnderReview: false,
    isManual: false,
    raceTimeS: null,
    dqReason: null,
    runId: null,
  };
  return race.registration;
}

/** Serves `races` by reference: the routes see later changes, and registering or withdrawing changes the race. */
export function addRaceRoutes(api: InMemoryApi, races: RaceDetail[]): void {
  function findRace(raceId: string): RaceDetail {
    const race = races.find(({ id }) => id === raceId);
    if (!race) throw new ApiRefusal(404, 'race_not_found');
    return race;
  }

  function listSummaries(isIncluded: (race: RaceDetail) => boolean): RaceSummary[] {
    return races.filter(isIncluded).map(summarizeRace);
  }

  api.addRoute<GetMyRacesData, MyRaces>('GET', '/me/races', () => ({
    registered: listSummaries((race) => race.registration !== null),
    organized: listSummaries((race) => race.isOrganizer && race.status !== 'closed'),
    details: races.filter((race) => race.registration !== null && race.status !== 'closed'),
  }));
  api.addRoute<ListPastRacesData, RacePage>('GET', '/me/past-races', () => ({
    items: listSummaries((race) => race.status === 'closed' && (race.isOrganizer || race.registration !== null)),
    nextOffset: null,
  }));
  api.addRoute<ListOpenRacesData, RaceSummary[]>('GET', '/races', () =>
    listSummaries((race) => race.isListed && race.status !== 'closed' && !race.isOrganizer && !race.registration),
  );
  api.addRoute<SearchRacesData, RaceSummary[]>('GET', '/race-search', ({ query: { text = '' } }) =>
    listSummaries((race) => race.isListed && race.name.toLowerCase().includes(text.toLowerCase())),
  );
  api.addRoute<GetRaceByCodeData, RaceSummary>('GET', '/race-codes/{code}', ({ path }) => {
    const [summary] = listSummaries((race) => race.joinCode === path.code);
    if (!summary) throw new ApiRefusal(404, 'race_code_not_found');
    return summary;
  });
  api.addRoute<GetRaceData, RaceDetail>('GET', '/races/{race_id}', ({ path }) => findRace(path.race_id));
  api.addRoute<RegisterForRaceData, OwnRegistration>('POST', '/races/{race_id}/register', ({ path }) => {
    const race = findRace(path.race_id);
    return race.registration ?? addRegistration(race);
  });
  api.addRoute<WithdrawFromRaceData, void>('DELETE', '/races/{race_id}/register', ({ path }) => {
    const race = findRace(path.race_id);
    race.registration = null;
    race.registrationCount -= 1;
  });
}
