import { ticks } from 'd3-array';

const TICK_COUNT = 3;

export type Interval = readonly [start: number, end: number];

/** Maps `domain` linearly onto `range`. A domain of one value maps to the middle of the range. */
export function createScale([domainStart, domainEnd]: Interval, [rangeStart, rangeEnd]: Interval) {
  return (value: number): number => {
    const fraction =
      domainStart === domainEnd ? 0.5 : (value - domainStart) / (domainEnd - domainStart);
    return rangeStart + fraction * (rangeEnd - rangeStart);
  };
}

/** Round values inside `domain`. */
export function listTickValues([start, end]: Interval): number[] {
  return ticks(start, end, TICK_COUNT);
}
