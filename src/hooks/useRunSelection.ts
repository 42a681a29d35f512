import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { ChallengeSummary, MyRaces, RaceDetail, RunKind } from '../api/generated';
import { isChallengeOpen, sortChallenges } from '../domain/challenges';
import { hasLiveRaceToRun, listRacesToRun } from '../domain/raceChoices';
import { buildRaceTarget } from '../domain/runTarget';
import type { TabRoutes } from '../navigation/stack';
import { useChallenges } from './useChallenges';
import { useCurrentTimeMs } from './useCurrentTimeMs';
import { useMyRaces } from './useMyRaces';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import type { RunPlan } from './useRunPreparation';
import { useRunStore } from './useRunStore';
import { useToday } from './useToday';

const WINDOW_REFRESH_INTERVAL_MS = 30_000;

interface Choice {
  kind?: RunKind;
  raceId?: string;
  challengeId?: string;
}

interface RunSelection {
  kind: RunKind;
  /** Null while the chosen kind has nothing to run. */
  plan: RunPlan | null;
  nowMs: number;
  racesQuery: UseQueryResult<MyRaces>;
  races: RaceDetail[];
  selectedRace: RaceDetail | undefined;
  challengesQuery: UseQueryResult<ChallengeSummary[]>;
  challenges: ChallengeSummary[];
  selectedChallenge: ChallengeSummary | undefined;
  select: (changes: Choice) => void;
  refetchChoices: () => Promise<unknown>;
}

function parsePreselection(preselection: TabRoutes['Run']): Choice {
  if (preselection?.raceId) return { kind: 'race', raceId: preselection.raceId };
  return preselection?.challengeId ? { kind: 'challenge', challengeId: preselection.challengeId } : {};
}

function buildRacePlan(race: RaceDetail | undefined): RunPlan | null {
  if (!race?.registration) return null;
  const { bib, categoryId } = race.registration;
  return {
    target: buildRaceTarget(race, bib),
    categoryName: race.categories.find(({ id }) => id === categoryId)?.name,
  };
}

function buildChallengePlan(challenge: ChallengeSummary | undefined): RunPlan | null {
  return challenge ? { target: { kind: 'challenge', challenge: { id: challenge.id, name: challenge.name } } } : null;
}

/** Holds what the runner is about to run. Each new `preselection` replaces their earlier choice. */
export function useRunSelection(preselection: TabRoutes['Run']): RunSelection {
  const nowMs = useCurrentTimeMs(WINDOW_REFRESH_INTERVAL_MS);
  const today = useToday();
  const racesQuery = useMyRaces();
  const challengesQuery = useChallenges();
  useRefetchOnFocus(racesQuery.refetch);
  const [state, setState] = useState({ preselection, choice: parsePreselection(preselection) });
  const choice = state.preselection === preselection ? state.choice : parsePreselection(preselection);
  const isRecording = useRunStore((runState) => runState.isRecording);
  // A choice lasts for one run, so that a race is not recorded as a second warm-up.
  if (isRecording && choice.kind) setState({ preselection, choice: {} });

  const races = listRacesToRun(racesQuery.data?.details ?? [], nowMs);
  const selectedRace = races.find(({ id }) => id === choice.raceId) ?? races[0];
  const challenges = sortChallenges(challengesQuery.data ?? [], today).filter((challenge) =>
    isChallengeOpen(challenge, today),
  );
  const selectedChallenge = challenges.find(({ id }) => id === choice.challengeId) ?? challenges[0];
  const kind = choice.kind ?? (hasLiveRaceToRun(races) ? 'race' : 'free');
  const plans: Record<RunKind, RunPlan | null> = {
    free: { target: { kind: 'free' } },
    race: buildRacePlan(selectedRace),
    challenge: buildChallengePlan(selectedChallenge),
  };

  return {
    kind,
    plan: plans[kind],
    nowMs,
    racesQuery,
    races,
    selectedRace,
    challengesQuery,
    challenges,
    selectedChallenge,
    select: (changes) => setState({ preselection, choice: { ...choice, ...changes } }),
    refetchChoices: () => Promise.all([racesQuery.refetch(), challengesQuery.refetch()]),
  };
}
