import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Animated } from 'react-native';

import { AppNavigator } from '../src/navigation/AppNavigator';
import { AppProviders } from '../src/navigation/AppProviders';
import type { StackRoutes } from '../src/navigation/stack';
import type { TestEnvironment } from './testEnvironment';

function buildInitialState(name: keyof StackRoutes, params: object | undefined) {
  return { routes: name === 'Home' ? [{ name, params }] : [{ name: 'Home' }, { name, params }] };
}

/** Renders the whole app, on the screen `name` above the tabs. Open a tab with `'Home', { screen: 'Races' }`. */
export async function renderApp<Name extends keyof StackRoutes>(
  { services }: Pick<TestEnvironment, 'services'>,
  name?: Name,
  params?: StackRoutes[Name],
) {
  // The tab navigator sets state from a timer when its transition ends, at an unpredictable point of a test.
  jest.spyOn(Animated, 'parallel').mockReturnValue({ start: jest.fn(), stop: jest.fn(), reset: jest.fn() });
  render(
    <AppProviders services={services}>
      <AppNavigator initialState={name && buildInitialState(name, params)} />
    </AppProviders>,
  );
  // Flushes the effects and promises of the first render.
  await act(async () => {});
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** userEvent is not used, because it fails when the change itself closes the screen. */
export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Sets the DateTimeField with `label`. `text` is yyyy-MM-dd or HH:mm. */
export async function pickDateTime(label: string, text: string) {
  await pressButton(label);
  await userEvent.paste(screen.getByLabelText(`${label} picker`), text);
  await pressButton('Done');
}
