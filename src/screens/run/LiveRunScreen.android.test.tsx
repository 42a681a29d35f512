import { act, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { renderApp } from '../../../tests/renderApp';
import { startRun } from '../../../tests/runner';
import { createRunEnvironment } from '../../../tests/runScreens';

test('the back button leaves neither the run nor the app', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  const environment = await createRunEnvironment();
  await startRun(environment);
  await renderApp(environment);

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(await screen.findByText('Your run is still recording. Hold to finish it.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pause' })).toBeVisible();
  expect(exitApp).not.toHaveBeenCalled();
});
