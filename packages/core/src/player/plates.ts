import { roundHalfUp } from '../lib/math';
import { WEIGHT_UNITS, convertToDisplay, type UnitSystem } from '../units/units';

/** In kg for `metric` and lb for `imperial`. Plates are heaviest first. */
const EQUIPMENT = {
  metric: { barWeight: 20, plateWeights: [25, 20, 15, 10, 5, 2.5, 1.25] },
  imperial: { barWeight: 45, plateWeights: [45, 35, 25, 10, 5, 2.5] },
};

/** "Each side: 25 + 10 + 2.5" for a standard bar. Undefined when `loadKg` is lighter than the bar. */
export function formatPlatesPerSide(loadKg: number, units: UnitSystem): string | undefined {
  const { barWeight, plateWeights } = EQUIPMENT[units];
  let remainder = (convertToDisplay(loadKg, WEIGHT_UNITS[units]) - barWeight) / 2;
  if (remainder < 0) return undefined;
  if (remainder === 0) return 'Empty bar';

  const plates: number[] = [];
  for (const plateWeight of plateWeights) {
    while (remainder >= plateWeight) {
      plates.push(plateWeight);
      remainder = roundHalfUp(remainder - plateWeight, 3);
    }
  }
  // What is left needs fractional plates.
  if (remainder > 0) plates.push(roundHalfUp(remainder, 3));
  return `Each side: ${plates.join(' + ')}`;
}
