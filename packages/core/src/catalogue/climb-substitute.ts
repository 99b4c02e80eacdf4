import { roundHalfUp, roundToIncrement } from '../lib/math';
import { formatCount } from '../lib/text';
import { formatNumber } from '../units/format';
import { DISTANCE_UNITS, type UnitSystem } from '../units/units';

const BOXES = {
  metric: { label: '40 cm', heightM: 0.4 },
  imperial: { label: '16 in', heightM: 0.4064 },
};
const STEP_UP_INCREMENT = 5;
const FLOOR_HEIGHT_M = 3;
const TREADMILL_GRADE_PERCENT = 15;

/** Three ways to climb `gainM` without a hill. It is derived, so it follows an amber reduction. */
export function describeClimbSubstitute(gainM: number, units: UnitSystem): string {
  const box = BOXES[units];
  const { factor, symbol } = DISTANCE_UNITS[units];
  const stepUps = formatNumber(roundToIncrement(gainM / box.heightM, STEP_UP_INCREMENT));
  const floors = formatCount(roundHalfUp(gainM / FLOOR_HEIGHT_M), 'floor');
  const distance = formatNumber(gainM / (TREADMILL_GRADE_PERCENT / 100) / factor, 2);
  return `No hill? Do ${stepUps} step-ups on a ${box.label} box, ${floors} of stairs, or ${distance} ${symbol} on a treadmill at ${TREADMILL_GRADE_PERCENT}%.`;
}
