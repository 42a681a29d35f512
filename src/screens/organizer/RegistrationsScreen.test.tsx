import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../tests/renderApp';
import { renderRegistrations } from '../../../tests/renderRegistrations';
import { buildFlaggedEntry, buildRosterEntry } from '../../../tests/rosterBuilders';
import type { ExportResultsData } from '../../api/generated';

const ON_COURSE_ENTRY = buildRosterEntry({
  bib: 2,
  name: 'Bram Osborn',
  status: 'started',
  lastCheckpointOrder: 3,
  lastUploadAt: '2026-10-10T07:58:00Z',
});

test('an athlete on the course shows the last checkpoint and the age of the last upload', async () => {
  await renderRegistrations([ON_COURSE_ENTRY]);

  expect(await screen.findByText('Km 3 · Seen 12 min ago')).toBeOnTheScreen();
});

test('results under review lead the list', async () => {
  await renderRegistrations([buildRosterEntry(), buildFlaggedEntry()]);

  const names = await screen.findAllByText(/Zoë Müller|Cal Winslow/);

  expect(names.map((name) => name.props.children)).toEqual(['Cal Winslow', 'Zoë Müller']);
});

test('a status chip filters the list', async () => {
  await renderRegistrations([buildRosterEntry(), ON_COURSE_ENTRY]);

  await userEvent.press(await screen.findByRole('radio', { name: 'On course 1' }));

  expect(screen.getByText('Bram Osborn')).toBeOnTheScreen();
  expect(screen.queryByText('Zoë Müller')).toBeNull();
});

test('a search finds the last of 10,000 athletes, whose row was not mounted', async () => {
  const entries = Array.from({ length: 10_000 }, (_, index) =>
    buildRosterEntry({ bib: index + 1, name: `Athlete ${index + 1}` }),
  );
  await renderRegistrations(entries);
  await pressButton('Search by name or bib');
  expect(screen.queryByText('Athlete 10000')).toBeNull();

  await userEvent.paste(screen.getByPlaceholderText('Search by name or bib'), '10000');

  expect(await screen.findByText('Athlete 10000')).toBeOnTheScreen();
});

test('a search without a match leads back to everyone', async () => {
  await renderRegistrations([buildRosterEntry()]);
  await pressButton('Search by name or bib');
  await userEvent.paste(screen.getByPlaceholderText('Search by name or bib'), 'nobody');

  await pressButton('Show everyone');

  expect(await screen.findByText('Zoë Müller')).toBeOnTheScreen();
});

test('the list stays on screen when a refresh fails offline', async () => {
  const { adapters, services } = await renderRegistrations([buildRosterEntry()]);
  await screen.findByText('Zoë Müller');

  await act(async () => {
    adapters.connectivity.setOnline(false);
    await services.queryClient.refetchQueries();
  });

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Zoë Müller')).toBeOnTheScreen();
});

test('closing first names an athlete who started since the last refresh', async () => {
  const entries = [buildRosterEntry()];
  await renderRegistrations(entries);
  await screen.findByText('Zoë Müller');
  entries.push(ON_COURSE_ENTRY);

  await pressButton('Close race');

  expect(await screen.findByText('1 athlete is still on the course')).toBeOnTheScreen();
});

test('closing first names the results under review', async () => {
  await renderRegistrations([buildFlaggedEntry()]);

  await pressButton('Close race');

  expect(await screen.findByText('1 result is still under review')).toBeOnTheScreen();
  expect(screen.getAllByText('Cal Winslow')).toHaveLength(2);
});

test('closing first names an entrant without a phone who has no time', async () => {
  await renderRegistrations([buildRosterEntry(), buildRosterEntry({ bib: 8, name: 'Edith Moor', isGuest: true })]);

  await pressButton('Close race');

  expect(await screen.findByText('1 entrant without a phone has no time')).toBeOnTheScreen();
});

test('Add entrant explains a full race before anything is typed', async () => {
  await renderRegistrations([buildRosterEntry(), ON_COURSE_ENTRY], { effectiveAthleteLimit: 2 });

  await pressButton('Add entrant');

  expect(await screen.findByText('All 2 places are taken')).toBeOnTheScreen();
});

test('closing warns that the race has not started', async () => {
  await renderRegistrations([buildRosterEntry()], { status: 'open' });

  await pressButton('Close race');

  expect(await screen.findByText('This race hasn’t started')).toBeOnTheScreen();
});

test.each([
  ['kept', '\uFEFFName\r\nZoë\r\n'],
  ['dropped', 'Name\r\nZoë\r\n'],
])('the shared CSV has one byte order mark when the HTTP client %s it', async (_behavior, responseText) => {
  const { api, adapters } = await renderRegistrations([buildRosterEntry()]);
  api.addRoute<ExportResultsData, string>('GET', '/races/{race_id}/results.csv', () => responseText);

  await pressButton('Export CSV');

  await waitFor(() =>
    expect(adapters.sharing.textFiles).toEqual([
      { fileName: 'canal-5k-x7k2m9qd-results.csv', mimeType: 'text/csv', content: '\uFEFFName\r\nZoë\r\n' },
    ]),
  );
});
