import { calculatePageLimit, calculatePageOffset, listSectionStarts } from './rankingLayout';

test('starts each section that has rows after the previous one', () => {
  expect(listSectionStarts({ finished: 5, onCourse: 0, underReview: 0, dnf: 2, dq: 0, notStarted: 1 })).toEqual([
    { section: 'finished', rowIndex: 0 },
    { section: 'dnf', rowIndex: 5 },
    { section: 'notStarted', rowIndex: 7 },
  ]);
});

test.each([
  { firstVisibleIndex: -4, totalCount: 10_000, expected: 0 },
  { firstVisibleIndex: 39, totalCount: 10_000, expected: 0 },
  { firstVisibleIndex: 40, totalCount: 10_000, expected: 20 },
  { firstVisibleIndex: 9990, totalCount: 10_000, expected: 9940 },
  { firstVisibleIndex: 45, totalCount: 50, expected: 0 },
])(
  'loads offset $expected for row $firstVisibleIndex of $totalCount',
  ({ firstVisibleIndex, totalCount, expected }) => {
    expect(calculatePageOffset(firstVisibleIndex, totalCount)).toBe(expected);
  },
);

test.each([
  [15, 60],
  [34, 80],
  [500, 200],
])('a viewport of %i rows requests %i rows', (visibleRowCount, expected) => {
  expect(calculatePageLimit(visibleRowCount)).toBe(expected);
});
