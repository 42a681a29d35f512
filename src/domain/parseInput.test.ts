import { normalizeCode, parseDecimal, parseDurationS, parseWholeNumber } from './parseInput';

test.each([
  ['5,5', 5.5],
  [' 5.5 ', 5.5],
  ['42,195', 42.195],
  ['１０', 10],
  ['1,000', null],
  ['1.500', null],
  ['5,5,5', null],
  ['-5', null],
  ['', null],
])('parses the decimal "%s" as %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['120', 120],
  ['1,000', 1000],
  ['10 000', 10_000],
  ['5.5', null],
  ['', null],
])('parses the whole number "%s" as %s', (text, expected) => {
  expect(parseWholeNumber(text)).toBe(expected);
});

test.each([
  ['24:12', 1452],
  ['0:24:12', 1452],
  [' 24 : 12 ', 1452],
  ['75:00', 4500],
  ['24:60', null],
  ['24.12', null],
  ['24', null],
])('parses the duration "%s" as %s', (text, expected) => {
  expect(parseDurationS(text)).toBe(expected);
});

test('normalizes a code typed in lower case with separators', () => {
  expect(normalizeCode(' hxn c-7k ')).toBe('HXNC7K');
});
