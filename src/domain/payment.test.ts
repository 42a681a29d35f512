import { formatPrice } from './payment';

test.each([
  [29, 'USD', '$29.00'],
  [24.5, 'EUR', '€24.50'],
  [2900, 'JPY', '¥2,900'],
  [39000, 'KRW', '₩39,000'],
])('formats %d %s as %s', (price, currency, expectedText) => {
  expect(formatPrice({ price, currency })).toBe(expectedText);
});
