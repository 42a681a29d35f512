/** Checks the props that reach VoiceOver and TalkBack. Testing Library's queries also accept props that they ignore. */

import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

import { addChallengeRoutes, addProgressRoutes } from '../dev/inMemoryApi/activityRoutes';
import { addRankingRoute } from '../dev/inMemoryApi/rankingRoutes';
import { addRosterRoutes } from '../dev/inMemoryApi/rosterRoutes';
import type { StackRoutes } from '../src/navigation/stack';
import { createAccountEnvironment } from './accountEnvironment';
import { buildChallenge, buildRunListItem, buildWeeks } from './activityBuilders';
import { openRaceEditor } from './raceEditor';
import { buildRankingRow, buildRankingView } from './rankingBuilders';
import { renderApp } from './renderApp';
import { buildFlaggedEntry, buildRosterEntry } from './rosterBuilders';
import { startRun } from './runner';
import { buildRegisteredRace, buildRunDetail, createRunEnvironment, serveRun } from './runScreens';

// Lists render further rows from a timer, which would otherwise fire outside act().
jest.useFakeTimers();

type Element = typeof screen.root;

const INPUT_TYPES = ['TextInput', 'RCTSwitch'];
const RACE_PARAMS = { raceId: 'race-1' };
const SCREENS: { name: keyof StackRoutes; params: StackRoutes[keyof StackRoutes]; loadedText: string }[] = [
  { name: 'Home', params: { screen: 'Run' }, loadedText: '6.4 km this week' },
  { name: 'Home', params: { screen: 'Races' }, loadedText: 'Canal 5K' },
  { name: 'Home', params: { screen: 'Challenges' }, loadedText: '57.8 km to go' },
  { name: 'Home', params: { screen: 'Progress' }, loadedText: 'History' },
  { name: 'Home', params: { screen: 'Profile' }, loadedText: 'Sign out' },
  { name: 'RaceDetail', params: RACE_PARAMS, loadedText: 'Categories' },
  { name: 'ShareRace', params: RACE_PARAMS, loadedText: 'Canal 5K' },
  { name: 'LiveRanking', params: RACE_PARAMS, loadedText: buildRankingRow().name },
  { name: 'Results', params: RACE_PARAMS, loadedText: buildRankingRow().name },
  { name: 'Registrations', params: RACE_PARAMS, loadedText: 'Cal Winslow' },
  { name: 'JoinRace', params: undefined, loadedText: 'Join by code' },
  { name: 'ChallengeDetail', params: { challengeId: buildChallenge().id }, loadedText: 'Leaderboard' },
  { name: 'CreateChallenge', params: undefined, loadedText: '50 km' },
  { name: 'RunSummary', params: { runId: 'run-1' }, loadedText: 'Splits' },
  { name: 'Sticker', params: { runId: 'run-1' }, loadedText: 'Orange' },
];

function isHostElement(element: Element) {
  return typeof element.type === 'string';
}

function isControl(element: Element) {
  const isInteractive = INPUT_TYPES.includes(element.type) || element.props.onResponderRelease !== undefined;
  return isHostElement(element) && isInteractive && !isHiddenFromAccessibility(element);
}

function isLabelledInput({ type, props }: Element) {
  if (type === 'RCTSwitch') return Boolean(props.accessibilityLabel);
  return type === 'TextInput' && Boolean(props['aria-label']);
}

function hasAccessibleAncestor({ parent }: Element): boolean {
  if (!parent) return false;
  return (isHostElement(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent);
}

/** Lists the controls that lack a role or a name, or that an accessible ancestor hides from VoiceOver. */
function listInaccessibleControls(): string[] {
  const namedControls = screen.getAllByRole(/^(button|radio|tab|adjustable)$/, { name: /\w/ });
  return screen.UNSAFE_root.findAll(isControl)
    .filter(
      (control: Element) =>
        !(namedControls.includes(control) || isLabelledInput(control)) || hasAccessibleAncestor(control),
    )
    .map(({ type, props }: Element) => `${type} role=${props.role} label=${props.accessibilityLabel}`);
}

async function createPopulatedEnvironment() {
  const race = buildRegisteredRace({ isOrganizer: true });
  const environment = await createRunEnvironment({ races: [race] });
  addChallengeRoutes(environment.api, [buildChallenge()]);
  addProgressRoutes(environment.api, buildWeeks([6.4]), [buildRunListItem()]);
  addRankingRoute(environment.api, () => buildRankingView([buildRankingRow()]));
  addRosterRoutes(environment.api, race, [buildRosterEntry(), buildFlaggedEntry()]);
  serveRun(environment, buildRunDetail());
  return environment;
}

test.each(SCREENS)('every control of $name $params is accessible', async ({ name, params, loadedText }) => {
  await renderApp(await createPopulatedEnvironment(), name, params);
  await screen.findAllByText(loadedText);

  expect(listInaccessibleControls()).toEqual([]);
});

test.each(['details', 'course', 'categories'] as const)('every control of the %s step is accessible', async (step) => {
  await openRaceEditor(step);

  expect(listInaccessibleControls()).toEqual([]);
});

test('every control of SignIn is accessible', async () => {
  await renderApp(await createAccountEnvironment());
  await screen.findByLabelText('E-mail');

  expect(listInaccessibleControls()).toEqual([]);
});

test('every control of LiveRun is accessible', async () => {
  const environment = await createRunEnvironment();
  await startRun(environment);
  await renderApp(environment);
  await screen.findByRole('button', { name: 'Pause' });

  expect(listInaccessibleControls()).toEqual([]);
});
