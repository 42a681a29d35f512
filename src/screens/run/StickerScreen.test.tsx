import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../tests/renderApp';
import { buildRunDetail, buildRunRace, createRunEnvironment, serveRun } from '../../../tests/runScreens';

const CAPTURE_URI = 'file:///capture-1080x1440.png';

async function renderSticker() {
  const environment = await createRunEnvironment();
  serveRun(environment, buildRunDetail());
  await renderApp(environment, 'Sticker', { runId: 'run-1' });
  await screen.findByLabelText('Sticker: 2.50 km in 12:00, at 4:48 per km');
  return environment.adapters;
}

test('saves the sticker to photos', async () => {
  const { photoLibrary } = await renderSticker();

  await pressButton('Save to photos');

  expect(await screen.findByText('Saved to photos')).toBeOnTheScreen();
  expect(photoLibrary.imageUris).toEqual([CAPTURE_URI]);
});

test('shares the sticker', async () => {
  const { sharing } = await renderSticker();

  await pressButton('Share');

  await waitFor(() => expect(sharing.imageUris).toEqual([CAPTURE_URI]));
});

test.each([
  ['White', '#FFFFFF'],
  ['Black', '#111111'],
])('draws the %s sticker in %s', async (name, color) => {
  await renderSticker();

  await userEvent.press(screen.getByRole('radio', { name }));

  expect(screen.getByText('2.50')).toHaveStyle({ color });
});

test('marks a time that the organizer entered', async () => {
  const environment = await createRunEnvironment();
  serveRun(environment, buildRunDetail({ race: buildRunRace({ isManual: true }) }));

  await renderApp(environment, 'Sticker', { runId: 'run-1' });

  expect(await screen.findByText('Manual time')).toBeOnTheScreen();
});

test('links to the settings when saving to photos is refused', async () => {
  const { photoLibrary, systemSettings } = await renderSticker();
  photoLibrary.isPermissionGranted = false;

  await pressButton('Save to photos');
  await pressButton('Open settings');

  expect(systemSettings.openedPages).toEqual(['app']);
  expect(screen.queryByText('Saved to photos')).toBeNull();
});

test('reports a failed capture', async () => {
  const { imageCapture } = await renderSticker();
  jest.spyOn(imageCapture, 'capturePng').mockRejectedValue(new Error('Failed to capture view snapshot'));

  await pressButton('Save to photos');

  expect(await screen.findByText('Couldn’t save the sticker')).toBeOnTheScreen();
});
