import { screen, userEvent } from '@testing-library/react-native';

import { ApiRefusal } from '../../../dev/inMemoryApi/inMemoryApi';
import { fillField, pickDateTime, pressButton } from '../../../tests/renderApp';
import { renderRegistrations } from '../../../tests/renderRegistrations';
import { buildFlaggedEntry, buildRosterEntry } from '../../../tests/rosterBuilders';
import type { RosterEntry, SetManualTimeData } from '../../api/generated';

async function fillManualTime(timeText: string) {
  await pressButton(/Zoë Müller/);
  await pressButton('Enter a finish time');
  await fillField('Finish time', timeText);
  await fillField('Reason', 'Battery died');
}

test('Accept names the reviewed run and empties the review queue', async () => {
  const { api } = await renderRegistrations([buildFlaggedEntry()]);

  await pressButton('Accept Cal Winslow');

  expect(await screen.findByText('Finished')).toBeOnTheScreen();
  expect(api.requests).toContainEqual({
    method: 'PUT',
    path: '/races/race-1/registrations/17/acceptance',
    body: { runId: 'run-17' },
  });
});

test('a disqualification shows its reason in the row', async () => {
  await renderRegistrations([buildFlaggedEntry()]);
  await pressButton('Disqualify Cal Winslow');
  await fillField('Reason', 'Rode a bicycle');

  await pressButton('Disqualify athlete');

  expect(await screen.findByText('Rode a bicycle')).toBeOnTheScreen();
});

test('a disqualification needs a reason', async () => {
  await renderRegistrations([buildFlaggedEntry()]);
  await pressButton('Disqualify Cal Winslow');

  await pressButton('Disqualify athlete');

  expect(await screen.findByText('Give a short reason.')).toBeOnTheScreen();
});

test.each(['24:12', '0:24:12', ' 24 : 12 '])(
  'the typed time %j is saved as 24:12 and marked manual',
  async (timeText) => {
    await renderRegistrations([buildRosterEntry()]);
    await fillManualTime(timeText);

    await pressButton('Save');

    expect(await screen.findByText('24:12 · Manual')).toBeOnTheScreen();
  },
);

test.each(['2412', '24:72', '0:00'])('the typed time %j gets a message and stays in its field', async (timeText) => {
  await renderRegistrations([buildRosterEntry()]);
  await fillManualTime(timeText);

  await pressButton('Save');

  expect(await screen.findByText('Type the time like 24:12 or 1:05:30.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Finish time')).toHaveDisplayValue(timeText);
});

test('a time that the server finds too fast is explained at its field', async () => {
  const { api } = await renderRegistrations([buildRosterEntry()]);
  api.addRoute<SetManualTimeData, never>('PUT', '/races/{race_id}/registrations/{bib}/manual-time', () => {
    throw new ApiRefusal(422, 'manual_time_too_fast');
  });
  await fillManualTime('1:05');

  await pressButton('Save');

  expect(await screen.findByText(/Nobody runs this course that fast/)).toBeOnTheScreen();
});

test('closing a form with typed text asks first', async () => {
  await renderRegistrations([buildFlaggedEntry()]);
  await pressButton('Disqualify Cal Winslow');
  await fillField('Reason', 'Rode a bicycle');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Rode a bicycle');
});

test.each([
  ['Undo the manual time', 'Not started', { status: 'finished', raceTimeS: 1452, manualTimeReason: 'No phone' }],
  ['Undo the disqualification', 'Not started', { status: 'dq', dqReason: 'Rode a bicycle' }],
  [
    'Send back to review',
    'Under review',
    { status: 'finished', review: { runId: 'run-1', isAccepted: true, flags: [] } },
  ],
] satisfies [string, string, Partial<RosterEntry>][])(
  '"%s" returns the row to "%s"',
  async (label, expectedStatus, overrides) => {
    await renderRegistrations([buildRosterEntry(overrides)]);
    await pressButton(/Zoë Müller/);

    await pressButton(label);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
  },
);

test('a confirmed removal takes the athlete off the list', async () => {
  await renderRegistrations([buildRosterEntry()]);
  await pressButton(/Zoë Müller/);
  await pressButton('Remove from race');

  await pressButton('Remove');

  expect(await screen.findByText('No athletes yet')).toBeOnTheScreen();
});

test('adding an entrant shows the bib and clears the form for the next one', async () => {
  await renderRegistrations([buildRosterEntry()]);
  await pressButton('Add entrant');
  await fillField('Name', 'Edith Moor');
  await pickDateTime('Birth date', '1950-05-01');
  await userEvent.press(screen.getByRole('radio', { name: 'Female' }));

  await pressButton('Save');

  expect(await screen.findByText('Edith Moor has bib 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  expect(screen.queryByText('1 May 1950')).toBeNull();
  expect(screen.getByRole('radio', { name: 'Female' })).not.toBeChecked();
});
