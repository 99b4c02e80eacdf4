import { sumBy } from '../lib/math';
import type { LoggedSet } from '../training/log';
import type { LogSummary } from '../training/log-record';
import {
  formatDistance,
  formatElevation,
  formatNumber,
  formatWholeQuantity,
} from '../units/format';
import { splitQuantity, type Quantity } from '../units/quantity';
import { WEIGHT_UNITS, type UnitSystem } from '../units/units';

/** Load, time and RPE, then each total that is above zero. */
export function listLogFigures(
  log: LogSummary,
  sets: readonly LoggedSet[],
  units: UnitSystem,
): (Quantity & { label: string })[] {
  const volumeKg = sumBy(sets, ({ loadKg, reps }) => (loadKg ?? 0) * (reps ?? 0));
  const totals = [
    { label: 'Sets', amount: log.setCount, text: String(log.setCount) },
    { label: 'Lifted', amount: volumeKg, text: formatWholeQuantity(volumeKg, WEIGHT_UNITS[units]) },
    { label: 'Distance', amount: log.distanceM, text: formatDistance(log.distanceM, units) },
    { label: 'Climb', amount: log.gainM, text: formatElevation(log.gainM, units) },
  ];
  return [
    { label: 'Load', value: formatNumber(log.load) },
    { label: 'Time', value: formatNumber(log.durationMin), unit: 'min' },
    { label: 'Session RPE', value: String(log.sessionRpe), unit: 'of 10' },
    ...totals.flatMap(({ label, amount, text }) =>
      amount > 0 ? { label, ...splitQuantity(text) } : [],
    ),
  ];
}
