import { formatCourseFileCause } from './raceEditorLabels';

test.each([
  ['km', 'This course is 80 m long. It must be at least 100 m.'],
  ['mi', 'This course is 262 ft long. It must be at least 328 ft.'],
] as const)('states the length of a course that is too short for units=%s', (units, expectedText) => {
  expect(formatCourseFileCause({ cause: 'too_short', value: 80, limit: 100 }, units)).toBe(expectedText);
});
