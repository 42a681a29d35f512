import { act, screen } from '@testing-library/react-native';

import type { GpsQuality } from '../../../dev/fakes/fakeLocation';
import { buildRace, locateOnCourse } from '../../../tests/builders';
import { pressButton, renderApp } from '../../../tests/renderApp';
import { advanceClock } from '../../../tests/runner';
import { createRunEnvironment } from '../../../tests/runScreens';
import { buildRaceTarget, type RunTarget } from '../../domain/runTarget';

async function renderAcquisition({
  target = { kind: 'free' } as RunTarget,
  gpsQuality = 'good' as GpsQuality,
  position = locateOnCourse(0),
} = {}) {
  const environment = await createRunEnvironment();
  environment.adapters.location.store.setState({ gpsQuality, position });
  await renderApp(environment, 'GpsAcquisition', { target, hasBackgroundLocation: true });
  return environment;
}

function getStartButton() {
  return screen.getByRole('button', { name: 'Start' });
}

test('keeps Start disabled while accuracy is worse than 30 m', async () => {
  await renderAcquisition({ gpsQuality: 'weak' });

  expect(screen.getByLabelText('GPS accuracy: 64 meters')).toBeVisible();
  expect(getStartButton()).toBeDisabled();
});

test('enables Start when an accurate fix arrives', async () => {
  const environment = await renderAcquisition({ gpsQuality: 'none' });

  environment.adapters.location.store.setState({ gpsQuality: 'good' });
  await act(() => advanceClock(environment, 1));

  expect(getStartButton()).toBeEnabled();
});

test('counts down to Start anyway', async () => {
  const environment = await renderAcquisition({ gpsQuality: 'weak' });

  await act(() => advanceClock(environment, 59));

  expect(screen.getByText('0:01')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start anyway' })).toBeNull();
});

test('starts with a weak signal after 60 s', async () => {
  const environment = await renderAcquisition({ gpsQuality: 'weak' });
  await act(() => advanceClock(environment, 60));

  await pressButton('Start anyway');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
});

test('stops reading the position when it is closed', async () => {
  const environment = await renderAcquisition();

  await pressButton('Close');
  await act(() => advanceClock(environment, 10));

  expect(environment.adapters.location.store.getState()).toMatchObject({ readingCount: 1, isRegistered: false });
});

test('guides the runner of a live race to the start line and the gun', async () => {
  await renderAcquisition({ target: buildRaceTarget(buildRace(), 27), position: locateOnCourse(119.5) });

  expect(screen.getByText('120 m to the start line')).toBeVisible();
  expect(screen.getByText(/^Tap Start at the gun/)).toBeVisible();
});

test('keeps Start disabled before the start window', async () => {
  await renderAcquisition({ target: buildRaceTarget(buildRace({ windowStart: '2026-10-10T08:20:00Z' }), 27) });

  expect(screen.getByText('The start opens at 8:20')).toBeVisible();
  expect(getStartButton()).toBeDisabled();
});

test('allows another attempt after a failed start', async () => {
  const { adapters } = await renderAcquisition();
  jest.spyOn(adapters.location, 'startUpdates').mockRejectedValueOnce(new Error('The service did not start'));

  await pressButton('Start');
  await screen.findByText('Couldn’t start the run');
  await pressButton('Start');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
});
