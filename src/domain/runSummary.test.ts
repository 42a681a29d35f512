import { buildRunDetail, buildRunRace } from '../../tests/runScreens';
import { findBestSplitPace, getHeadlineFigures, isResultLocked, listSummaryActions } from './runSummary';

const AFTER_RUN = { isJustFinished: true, canSubmit: true };
const FROM_HISTORY = { isJustFinished: false, canSubmit: true };

test('a finish is shown with the course distance and the race time', () => {
  const run = buildRunDetail({ distanceM: 5800, movingTimeS: 1900, race: buildRunRace({ raceTimeS: 1500 }) });

  expect(getHeadlineFigures(run)).toEqual({ distanceM: 5000, timeS: 1500, paceSPerKm: 300 });
});

test('a faster partial split is not the best kilometer', () => {
  expect(findBestSplitPace(buildRunDetail(), 'km')).toBe(290);
});

test('a run under one kilometer has no best kilometer', () => {
  const run = buildRunDetail({ distanceM: 900, kmSplits: [{ distanceM: 900, durationS: 270 }] });

  expect(findBestSplitPace(run, 'km')).toBeNull();
});

test.each([
  ['a free run', {}, ['save', 'sticker', 'submit', 'discard']],
  ['a finish', { race: buildRunRace() }, ['submit', 'save', 'sticker', 'discard']],
  ['a dnf', { race: buildRunRace({ status: 'dnf' }) }, ['save', 'sticker', 'viewResult', 'discard']],
])('lists the actions after %s', (_description, overrides, expected) => {
  expect(listSummaryActions(buildRunDetail(overrides), AFTER_RUN)).toEqual(expected);
});

test.each([
  ['a submitted finish', { state: 'submitted', race: buildRunRace() }, ['viewResult', 'sticker', 'discard']],
  ['a closed race', { race: buildRunRace({ raceStatus: 'closed' }) }, ['viewResult', 'sticker', 'discard']],
  ['an expired free run', { isTrackExpired: true }, ['sticker', 'discard']],
] as const)('lists the actions of %s in history', (_description, overrides, expected) => {
  expect(listSummaryActions(buildRunDetail(overrides), FROM_HISTORY)).toEqual(expected);
});

test.each([
  [{}, false],
  [{ raceStatus: 'closed' }, true],
  [{ status: 'dq' }, true],
  [{ isManual: true }, true],
] as const)('only the organizer can change a result with %j: %s', (overrides, expected) => {
  expect(isResultLocked(buildRunRace(overrides))).toBe(expected);
});
