import { sortBy } from '@muster/core/lib/arrays';
import { formatDate, type LocalDate } from '@muster/core/lib/dates';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { useState } from 'react';
import { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';
import { colors, fonts, tones, type ColorName } from '../theme';
import { ChartFrame } from './ChartFrame';

const HEIGHT = 110;
const PADDING = 8;
const AXIS_WIDTH = 44;
const TICK_COUNT = 3;

export interface LinePoint {
  date: LocalDate;
  /** Null leaves a gap. */
  value: number | null;
}

interface LineChartProps {
  /** In date order. */
  points: readonly LinePoint[];
  summary: string;
  /** Formats a value with its unit. */
  formatValue: (value: number) => string;
  shadedRange?: [min: number, max: number];
  /** The colour of the dot on the touched point, or else on the last one. */
  markerColor?: ColorName;
}

export function LineChart({ points, shadedRange, markerColor = 'info', ...props }: LineChartProps) {
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return null;

  const values = [...points.flatMap((point) => point.value ?? []), ...(shadedRange ?? [])];
  const scaleY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [HEIGHT - PADDING, PADDING],
  );
  const timeDomain = [Date.parse(first.date), Date.parse(last.date)];
  const selected = points.find((point) => point.date === selectedDate);
  const marked = selected ?? last;

  function createScaleX(width: number) {
    const scale = scaleLinear(timeDomain, [AXIS_WIDTH, width - PADDING]);
    return (point: LinePoint) => scale(Date.parse(point.date));
  }

  function handleTouch(x: number, width: number) {
    const scaleX = createScaleX(width);
    setSelectedDate(sortBy(points, (point) => Math.abs(scaleX(point) - x))[0]?.date);
  }

  function renderLine(width: number) {
    const scaleX = createScaleX(width);
    const buildPath = line<LinePoint>(scaleX, (point) => scaleY(point.value ?? 0)).defined(
      (point) => point.value !== null,
    );
    return (
      <>
        {shadedRange ? (
          <Rect
            x={AXIS_WIDTH}
            y={scaleY(shadedRange[1])}
            width={width - AXIS_WIDTH}
            height={scaleY(shadedRange[0]) - scaleY(shadedRange[1])}
            rx={4}
            fill={tones.info.backgroundColor}
          />
        ) : null}
        {scaleY.ticks(TICK_COUNT).map((tick) => (
          <SvgText
            key={tick}
            x={0}
            y={scaleY(tick) + 4}
            fill={colors.muted}
            fontFamily={fonts.regular}
            fontSize={12}
          >
            {tick}
          </SvgText>
        ))}
        <Path
          d={buildPath(points) ?? ''}
          fill="none"
          stroke={colors.info}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {marked.value === null ? null : (
          <Circle cx={scaleX(marked)} cy={scaleY(marked.value)} r={5} fill={colors[markerColor]} />
        )}
      </>
    );
  }

  return (
    <ChartFrame
      height={HEIGHT}
      summary={props.summary}
      startLabel={formatDate(first.date)}
      endLabel={formatDate(last.date)}
      readout={
        selected &&
        `${formatDate(selected.date)}: ${selected.value === null ? 'no data' : props.formatValue(selected.value)}`
      }
      onTouch={handleTouch}
      renderContent={renderLine}
    />
  );
}
