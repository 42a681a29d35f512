import { act, screen } from '@testing-library/react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { openRaceEditor } from '../../../tests/raceEditor';
import { fillField, pickDateTime, pressButton, selectOption } from '../../../tests/renderApp';
import type { CreateRaceData } from '../../api/generated';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ timeZone: 'Europe/Lisbon' }],
}));

async function saveDetails() {
  await pressButton('Next: course');
  await screen.findByLabelText('Step 2 of 3: Course');
}

test('creates a draft with the default window in the phone’s time zone', async () => {
  const { getLastWrite } = await openRaceEditor('new');

  await fillField('Race name', ' Harvest  Run ');
  await pickDateTime('Date', '2026-11-26');
  await saveDetails();

  expect(getLastWrite()?.body).toEqual({
    name: 'Harvest Run',
    mode: 'live',
    date: '2026-11-26',
    startTime: '08:00:00',
    endDate: '2026-11-26',
    endTime: '10:00:00',
    timeZone: 'Europe/Lisbon',
  });
});

test('a virtual race lasts from its first day to the end of its last day', async () => {
  const { getLastWrite } = await openRaceEditor('details');

  await selectOption(/Virtual/);
  await pickDateTime('Last day', '2026-10-31');
  await saveDetails();

  expect(getLastWrite()?.body).toMatchObject({ startTime: '00:00:00', endDate: '2026-10-31', endTime: '23:59:59' });
});

test('switching the mode back restores the window', async () => {
  await openRaceEditor('details', { windowEnd: '2026-10-10T08:45:00Z' });

  await selectOption(/Virtual/);
  await selectOption(/Live/);

  expect(screen.getByText('8:45')).toBeOnTheScreen();
});

test('a race keeps its own time zone when edited from another one', async () => {
  const { getLastWrite } = await openRaceEditor('details', {
    timeZone: 'Asia/Tokyo',
    windowStart: '2026-10-17T09:00:00+09:00',
    windowEnd: '2026-10-17T09:30:00+09:00',
  });

  await saveDetails();

  expect(getLastWrite()?.body).toMatchObject({ timeZone: 'Asia/Tokyo', startTime: '09:00:00' });
});

test('asks for a missing name', async () => {
  await openRaceEditor('new');

  await pressButton('Next: course');

  expect(await screen.findByText('Give your race a name.')).toBeOnTheScreen();
});

test('shows a window that is already over at its field', async () => {
  const { api } = await openRaceEditor('new');
  api.addRoute<CreateRaceData, never>('POST', '/races', () => Promise.reject(new ApiRefusal(422, 'window_in_past')));

  await fillField('Race name', 'Harvest Run');
  await pressButton('Next: course');

  expect(await screen.findByText(/This start window is already over/)).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t save')).toBeNull();
});

test('keeps the typed name when saving fails offline', async () => {
  const { adapters } = await openRaceEditor('new');
  await fillField('Race name', 'Harvest Run');
  act(() => adapters.connectivity.setOnline(false));

  await pressButton('Next: course');

  expect(await screen.findByText('Couldn’t save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Race name')).toHaveDisplayValue('Harvest Run');
});

test('keeps unsaved text when the organizer declines to discard it', async () => {
  await openRaceEditor('new');
  await fillField('Race name', 'Harvest Run');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Race name')).toHaveDisplayValue('Harvest Run');
});

test('leaves once the organizer discards unsaved text', async () => {
  await openRaceEditor('new');
  await fillField('Race name', 'Harvest Run');

  await pressButton('Close');
  await pressButton('Discard changes');

  expect(screen.queryByLabelText('Race name')).toBeNull();
});

test('leaves without a question when nothing has changed', async () => {
  await openRaceEditor('details');

  await pressButton('Close');

  expect(screen.queryByLabelText('Race name')).toBeNull();
});

test('explains why the mode is fixed once an athlete has started', async () => {
  await openRaceEditor('details', { status: 'running', hasStartedAthlete: true });

  expect(screen.getByText('The race has started')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('warns that deleting a paid draft gives no refund', async () => {
  await openRaceEditor('details', { paid: true });

  await pressButton('Delete draft');

  expect(screen.getByText('Deleting it doesn’t refund the payment.')).toBeOnTheScreen();
});
