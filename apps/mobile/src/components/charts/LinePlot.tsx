import type { LocalDate } from '@muster/core/lib/dates';
import { Path } from 'react-native-svg';
import { colors, tones } from '../theme';
import { buildBandPath, buildDotPath, buildLinePath } from './geometry';

/** A series with at most this many points has a dot on each. */
const MAX_SPARSE_POINT_COUNT = 24;
const DOT_RADIUS = 3;
const SAMPLE_RADIUS = 1.75;

export type ValueRange = readonly [min: number, max: number];

export interface LinePoint {
  date: LocalDate;
  /** Null leaves a gap. */
  value: number | null;
  /** The day's own reading, drawn as a faint dot, where `value` is an average. */
  sample?: number | null;
  /** Shaded behind the line. */
  range?: ValueRange | null;
}

interface LinePlotProps {
  points: readonly LinePoint[];
  /** Applies to the points without a `range`. */
  defaultRange: ValueRange | undefined;
  scaleX: (point: LinePoint) => number;
  scaleY: (value: number) => number;
}

export function LinePlot({ points, defaultRange, scaleX, scaleY }: LinePlotProps) {
  const rangePath = buildBandPath(
    points.map((point) => {
      const range = point.range ?? defaultRange;
      return range ? { x: scaleX(point), top: scaleY(range[1]), bottom: scaleY(range[0]) } : null;
    }),
  );
  const linePath = buildLinePath(
    points.map((point) =>
      point.value === null ? null : { x: scaleX(point), y: scaleY(point.value) },
    ),
  );

  const buildDot = (point: LinePoint, value: number | null, radius: number) =>
    value === null ? '' : buildDotPath(scaleX(point), scaleY(value), radius);
  const isGap = (index: number) => (points[index]?.value ?? null) === null;
  // A value between two gaps has no line segment, so it needs a dot in a dense series too.
  const dottedPoints = points.filter(
    (_, index) => points.length <= MAX_SPARSE_POINT_COUNT || (isGap(index - 1) && isGap(index + 1)),
  );
  const dotPath = dottedPoints.map((point) => buildDot(point, point.value, DOT_RADIUS)).join('');
  const samplePath = points
    .map((point) => buildDot(point, point.sample ?? null, SAMPLE_RADIUS))
    .join('');

  return (
    <>
      {rangePath ? <Path d={rangePath} fill={tones.info.backgroundColor} /> : null}
      {samplePath ? <Path d={samplePath} fill={colors.outline} /> : null}
      {linePath ? (
        <Path
          d={linePath}
          fill="none"
          stroke={colors.info}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ) : null}
      {dotPath ? <Path d={dotPath} fill={colors.info} /> : null}
    </>
  );
}
