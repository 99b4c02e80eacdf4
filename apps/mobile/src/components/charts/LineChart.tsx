import { sortBy } from '@muster/core/lib/arrays';
import { countDaysBetween, formatDate } from '@muster/core/lib/dates';
import { formatNumber } from '@muster/core/units/format';
import { useState } from 'react';
import { Circle, Path } from 'react-native-svg';
import { colors, type ColorName } from '../theme';
import { ChartFrame } from './ChartFrame';
import { PLOT_PADDING } from './geometry';
import { LinePlot, type LinePoint, type ValueRange } from './LinePlot';
import { createScale, listTickValues, type Interval } from './scale';

const DEFAULT_HEIGHT = 110;
const MARKER_RADIUS = 6;
/** Dates carry their year once the series spans this many days. */
const LONG_RANGE_DAYS = 180;

interface LineChartProps {
  /** In date order. */
  points: readonly LinePoint[];
  summary: string;
  /** Formats a value with its unit. */
  formatValue: (value: number) => string;
  /** Defaults to a plain number. */
  formatTick?: (value: number) => string;
  shadedRange?: ValueRange;
  /** The colour of the dot on the touched point, or else on the last one. */
  markerColor?: ColorName;
  /** Draws smaller values higher, so that a faster time reads as better. */
  isInverted?: boolean;
  height?: number;
}

function calculateDomain({ points, shadedRange }: LineChartProps): Interval {
  const values = points
    .flatMap(({ value, sample, range }) => [value, sample, ...(range ?? shadedRange ?? [])])
    .filter((value) => typeof value === 'number');
  return [Math.min(...values), Math.max(...values)];
}

export function LineChart(props: LineChartProps) {
  const { points, formatValue, formatTick, markerColor = 'info', height = DEFAULT_HEIGHT } = props;
  const [touchFraction, setTouchFraction] = useState<number>();
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const domain = calculateDomain(props);
  const [top, bottom] = [PLOT_PADDING, height - PLOT_PADDING];
  const scaleY = createScale(domain, props.isInverted ? [top, bottom] : [bottom, top]);
  const scaleTime = createScale([Date.parse(first.date), Date.parse(last.date)], [0, 1]);
  const getFraction = (point: LinePoint) => scaleTime(Date.parse(point.date));
  const isLongRange = countDaysBetween(first.date, last.date) >= LONG_RANGE_DAYS;
  const formatLabel = ({ date }: LinePoint) =>
    formatDate(date, isLongRange ? 'D MMM YYYY' : 'D MMM');

  // Of points that share a date, the last is selected.
  const selected =
    touchFraction === undefined
      ? undefined
      : sortBy(points, (point) => -Math.abs(getFraction(point) - touchFraction)).at(-1);
  const marked = selected ?? last;

  function renderPlot(plotWidth: number) {
    const scaleX = (point: LinePoint) =>
      PLOT_PADDING + getFraction(point) * (plotWidth - 2 * PLOT_PADDING);
    return (
      <>
        {selected ? <Path d={`M${scaleX(selected)},0V${height}`} stroke={colors.outline} /> : null}
        <LinePlot
          points={points}
          defaultRange={props.shadedRange}
          scaleX={scaleX}
          scaleY={scaleY}
        />
        {marked.value === null ? null : (
          <Circle
            cx={scaleX(marked)}
            cy={scaleY(marked.value)}
            r={MARKER_RADIUS}
            fill={colors[markerColor]}
            stroke={colors.card}
            strokeWidth={2}
          />
        )}
      </>
    );
  }

  return (
    <ChartFrame
      height={height}
      summary={props.summary}
      ticks={listTickValues(domain).map((value) => ({
        label: formatTick ? formatTick(value) : formatNumber(value, 2),
        y: scaleY(value),
      }))}
      startLabel={formatLabel(first)}
      endLabel={formatLabel(last)}
      readout={
        selected && {
          text: `${formatLabel(selected)}: ${selected.value === null ? 'no data' : formatValue(selected.value)}`,
          fraction: getFraction(selected),
        }
      }
      onTouch={setTouchFraction}
      renderPlot={renderPlot}
    />
  );
}
