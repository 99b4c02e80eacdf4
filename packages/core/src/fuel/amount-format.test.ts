import { expect, test } from 'vitest';
import { formatAmount, formatExactAmount } from './amount-format';

test.each([
  [null, null, 'as needed'],
  [3, null, '3'],
  [0.5, null, '½'],
  [4 / 3, 'tbsp', '1⅓ tbsp'],
  [0.05, 'tsp', '0.05 tsp'],
  [2.5, 'g', '2.5 g'],
  [1366.67, 'g', '1,367 g'],
])('formats %s %s as "%s" in metric units', (qty, unit, expected) => {
  expect(formatAmount({ qty, unit }, 'metric')).toBe(expected);
});

test.each([
  [5, 'g', '5 g'],
  [400, 'g', '14.1 oz'],
  [1200, 'g', '2.6 lb'],
  [300, 'ml', '10.1 fl oz'],
  [12, 'tbsp', '12 tbsp'],
])('formats %s %s as "%s" in imperial units', (qty, unit, expected) => {
  expect(formatAmount({ qty, unit }, 'imperial')).toBe(expected);
});

test('an exact amount keeps its decimals', () => {
  expect(formatExactAmount({ qty: 12.5, unit: 'g' })).toBe('12.5 g');
});
