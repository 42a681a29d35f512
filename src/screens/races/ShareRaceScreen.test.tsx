import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import QRCode from 'react-native-qrcode-svg';

import { buildRace } from '../../../tests/builders';
import { createRaceEnvironment } from '../../../tests/raceEnvironment';
import { pressButton, renderApp } from '../../../tests/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));
jest.mock('react-native-qrcode-svg', () => jest.fn(() => null));

async function openShareRace() {
  const environment = await createRaceEnvironment([buildRace()]);
  await renderApp(environment, 'RaceDetail', { raceId: 'race-1' });
  await pressButton('Share race');
  return environment;
}

test('shares an invitation with the code and the public link', async () => {
  const { adapters } = await openShareRace();

  await pressButton('Share invitation');

  expect(adapters.sharing.messages).toEqual([
    'Canal 5K, Sat 10 Oct 2026. Join in the Chipless app with code CANA5K, or follow it live: http://localhost/r/canal-5k-x7k2m9qd',
  ]);
});

test.each([
  ['Copy code', 'CANA5K'],
  ['Copy link', 'http://localhost/r/canal-5k-x7k2m9qd'],
])('%s puts %s on the clipboard', async (buttonName, expectedText) => {
  await openShareRace();

  await pressButton(buttonName);

  expect(setStringAsync).toHaveBeenLastCalledWith(expectedText);
});

test('reports a failed copy', async () => {
  jest.mocked(setStringAsync).mockResolvedValueOnce(false);
  await openShareRace();

  await pressButton('Copy link');

  expect(await screen.findByText('Couldn’t copy')).toBeOnTheScreen();
});

test('encodes the public link in the QR code', async () => {
  await openShareRace();

  await screen.findByLabelText('QR code of the race link');

  expect(jest.mocked(QRCode).mock.lastCall?.[0].value).toBe('http://localhost/r/canal-5k-x7k2m9qd');
});
