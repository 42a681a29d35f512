import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { NO_COURSE, openRaceEditor } from '../../../tests/raceEditor';
import { fillField, pressButton, selectOption } from '../../../tests/renderApp';
import type { UploadCourseData } from '../../api/generated';

const GPX_FILE = new File(['<gpx/>'], 'canal.gpx');

async function saveSheet() {
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByText('Save')).not.toBeOnTheScreen());
}

test('needs a course before the next step', async () => {
  await openRaceEditor('course', NO_COURSE);

  expect(screen.getByRole('button', { name: 'Next: categories' })).toBeDisabled();
});

test('goes back to the previous step', async () => {
  await openRaceEditor('course');

  await pressButton('Back');

  expect(screen.getByLabelText('Race name')).toHaveDisplayValue('Canal 5K');
});

test('lists the checkpoints of an uploaded file', async () => {
  const { adapters } = await openRaceEditor('course', NO_COURSE);
  adapters.filePicker.setFile(GPX_FILE);

  await pressButton('Choose GPX file');

  expect(await screen.findByText('6 checkpoints')).toBeOnTheScreen();
});

test('shows no error when the file chooser is cancelled', async () => {
  const { adapters } = await openRaceEditor('course', NO_COURSE);
  adapters.filePicker.setFile(null);

  await pressButton('Choose GPX file');

  expect(screen.getByText('Add your course')).toBeOnTheScreen();
});

test.each([
  ['This course is 42 m long. It must be at least 100 m.', 422, { cause: 'too_short', value: 42, limit: 100 }],
  ['This file is too large. Use a GPX file of 20 MB or less.', 413, undefined],
])('keeps the earlier course and says "%s"', async (expectedText, status, details) => {
  const { adapters, api } = await openRaceEditor('course');
  const refusal = new ApiRefusal(status, 'course_file_invalid', details);
  api.addRoute<UploadCourseData, never>('POST', '/races/{race_id}/gpx', () => Promise.reject(refusal));
  adapters.filePicker.setFile(GPX_FILE);

  await pressButton('Replace course file');

  expect(await screen.findByText('Course file invalid')).toBeOnTheScreen();
  expect(screen.getByText(expectedText, { exact: false })).toBeOnTheScreen();
  expect(screen.getByText('6 checkpoints')).toBeOnTheScreen();
});

test('refuses a file over 20 MB without uploading it', async () => {
  const { adapters, race } = await openRaceEditor('course', NO_COURSE);
  adapters.filePicker.setFile(new File([new Uint8Array(20 * 1024 * 1024 + 1)], 'large.gpx'));

  await pressButton('Choose GPX file');

  expect(await screen.findByText(/20 MB or less/)).toBeOnTheScreen();
  expect(race.course).toBeNull();
});

test('sends the same file again after a network failure', async () => {
  const { adapters } = await openRaceEditor('course', NO_COURSE);
  adapters.filePicker.setFile(GPX_FILE);
  act(() => adapters.connectivity.setOnline(false));
  await pressButton('Choose GPX file');
  await screen.findByText('Couldn’t upload the course');
  await act(async () => adapters.connectivity.setOnline(true));

  await pressButton('Try again');

  expect(await screen.findByText('6 checkpoints')).toBeOnTheScreen();
});

test('moves a checkpoint to a distance typed with a decimal comma', async () => {
  const { getLastWrite } = await openRaceEditor('course');

  await pressButton(/^Edit Km 2/);
  await fillField('Distance from start', '2,5');
  await saveSheet();

  expect(getLastWrite()?.body).toEqual({ distanceFromStartM: 2500, radiusM: 30 });
});

test('a radius change in miles does not move the checkpoint', async () => {
  const { getLastWrite } = await openRaceEditor('course', {}, 'mi');

  await pressButton(/^Edit Mi 0.62/);
  await fillField('Radius (ft)', '150');
  await saveSheet();

  expect(getLastWrite()?.body).toEqual({ distanceFromStartM: 1000, radiusM: 46 });
});

test('names the limits of the radius at its field', async () => {
  await openRaceEditor('course');

  await pressButton(/^Edit Km 2/);
  await fillField('Radius (m)', '5');
  await pressButton('Save');

  expect(await screen.findByText('Enter a radius from 15 m to 100 m.')).toBeOnTheScreen();
});

test('the finish can be neither moved nor removed', async () => {
  await openRaceEditor('course');

  await pressButton(/^Edit Finish/);

  expect(screen.getByLabelText('Radius (m)')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Distance from start')).toBeNull();
  expect(screen.queryByText('Remove checkpoint')).toBeNull();
});

test('a distance preset is exact in miles too', async () => {
  const { getLastWrite } = await openRaceEditor('course', { ...NO_COURSE, mode: 'virtual' }, 'mi');

  await pressButton('Set distance');
  await selectOption('Marathon');
  await saveSheet();

  expect(getLastWrite()?.body).toEqual({ courseDistanceM: 42_195 });
});

test('a distance preset replaces a course distance that reads the same', async () => {
  const { getLastWrite } = await openRaceEditor('course', { mode: 'virtual', courseDistanceM: 5008 });

  await pressButton('Use only a distance instead');
  await selectOption('5K');
  await saveSheet();

  expect(getLastWrite()?.body).toEqual({ courseDistanceM: 5000 });
});

test('a course that is not a loop offers no laps', async () => {
  await openRaceEditor('course');

  expect(screen.queryByRole('button', { name: 'Change laps' })).toBeNull();
});

test('explains why the course is fixed once an athlete has started', async () => {
  await openRaceEditor('course', { status: 'running', hasStartedAthlete: true });

  expect(screen.getByText('The race has started')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Add|Replace)/ })).toBeNull();
});
