/** Absorbs binary floating-point error, so that an exact decimal half such as 61.25 / 2.5 rounds up. */
const ROUNDING_EPSILON = 1e-9;

export function roundHalfUp(value: number, decimalPlaces = 0): number {
  const scale = 10 ** decimalPlaces;
  return Math.floor(value * scale + 0.5 + ROUNDING_EPSILON) / scale;
}

export function roundToIncrement(value: number, increment: number): number {
  return roundHalfUp(value / increment) * increment;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function calculateMean(values: readonly number[]): number {
  return sumBy(values, (value) => value) / values.length;
}

/** Sample standard deviation. Exactly 0 when all values are equal. */
export function calculateStandardDeviation(values: readonly number[]): number {
  if (values.every((value) => value === values[0])) return 0;
  const mean = calculateMean(values);
  return Math.sqrt(sumBy(values, (value) => (value - mean) ** 2) / (values.length - 1));
}
