export type CurvePoint = readonly [time: number, value: number];

/** Zero at a peak or a hold, and otherwise small enough that the curve cannot overshoot. */
function calculateTangent(previous: CurvePoint, point: CurvePoint, next: CurvePoint): number {
  const slopeBefore = (point[1] - previous[1]) / (point[0] - previous[0]);
  const slopeAfter = (next[1] - point[1]) / (next[0] - point[0]);
  if (slopeBefore * slopeAfter <= 0) return 0;
  return (2 * slopeBefore * slopeAfter) / (slopeBefore + slopeAfter);
}

interface HermiteEnd {
  value: number;
  /** Change of value for each unit of `fraction`. */
  tangent: number;
}

export function interpolateHermite(from: HermiteEnd, to: HermiteEnd, fraction: number): number {
  const remainder = 1 - fraction;
  return (
    from.value +
    (to.value - from.value) * fraction ** 2 * (3 - 2 * fraction) +
    from.tangent * fraction * remainder ** 2 -
    to.tangent * fraction ** 2 * remainder
  );
}

/**
 * A monotone cubic through `points`, which start at time 0. It repeats after `period`, having
 * gained `offsetPerPeriod`, and is defined for times from 0 to `period`.
 */
export function createLoopingCurve(
  points: readonly CurvePoint[],
  period: number,
  offsetPerPeriod = 0,
) {
  function getPoint(index: number): CurvePoint {
    const cycle = Math.floor(index / points.length);
    const point = points[index - cycle * points.length];
    if (!point) throw new Error('points must not be empty.');
    return [point[0] + cycle * period, point[1] + cycle * offsetPerPeriod];
  }

  return (time: number): number => {
    const index = points.findLastIndex((point) => point[0] <= time);
    const from = getPoint(index);
    const to = getPoint(index + 1);
    if (from[1] === to[1]) return from[1];
    const duration = to[0] - from[0];
    return interpolateHermite(
      { value: from[1], tangent: duration * calculateTangent(getPoint(index - 1), from, to) },
      { value: to[1], tangent: duration * calculateTangent(from, to, getPoint(index + 2)) },
      (time - from[0]) / duration,
    );
  };
}
