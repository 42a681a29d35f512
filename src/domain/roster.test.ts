import { buildFlaggedEntry, buildRosterEntry } from '../../tests/rosterBuilders';
import { filterRoster, searchRoster } from './roster';

const ENTRIES = [
  buildRosterEntry({ bib: 1, name: 'Zoë Müller', status: 'finished' }),
  buildRosterEntry({ bib: 7, name: 'Sean O’Neill', status: 'started' }),
  buildFlaggedEntry({ bib: 17 }),
];

test.each([
  ['  ', [1, 7, 17]],
  ['ZOE', [1]],
  ['muller zo', [1]],
  ["o'neill", [7]],
  ['7', [7]],
  ['#017', [17]],
  ['.*', []],
])('the search %j finds bibs %j', (searchText, expectedBibs) => {
  expect(searchRoster(ENTRIES, searchText).map(({ bib }) => bib)).toEqual(expectedBibs);
});

test('a result under review is not listed as finished', () => {
  expect(filterRoster(ENTRIES, 'finished').map(({ bib }) => bib)).toEqual([1]);
});

test('the search finds letters without a decomposition by their ASCII spelling', () => {
  expect(searchRoster([buildRosterEntry({ name: 'Søren Łoś-Weiß' })], 'soren los weiss')).toHaveLength(1);
});
