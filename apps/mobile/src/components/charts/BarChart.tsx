import { groupBy } from '@muster/core/lib/arrays';
import { useState, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { colors, type ColorName } from '../theme';
import { ChartFrame } from './ChartFrame';
import { PLOT_PADDING, buildBarPath } from './geometry';
import { createScale, listTickValues } from './scale';

const DEFAULT_HEIGHT = 88;
const BAR_WIDTH_FRACTION = 0.76;
const MIN_BAR_HEIGHT = 2;
const UNSELECTED_OPACITY = 0.4;

export interface Bar {
  /** Unique within the chart. */
  label: string;
  /** Null leaves a gap. */
  value: number | null;
  color: ColorName;
  /** Drawn as a track behind the bar. */
  target?: number;
}

interface BarChartProps<Item extends Bar> {
  bars: readonly Item[];
  summary: string;
  /** Formats a value with its unit. */
  formatValue: (value: number, bar: Item) => string;
  /** Adds a value axis. */
  formatTick?: (value: number) => string;
  /** Defaults to round values. */
  tickValues?: readonly number[];
  /** The value of a full-height bar. Defaults to the largest value or target. */
  maxValue?: number;
  height?: number;
  /** Shown under the bars in place of the first and the last label. */
  axis?: ReactNode;
  /** Called for a tap. Dragging still shows each value. */
  onPress?: (bar: Item) => void;
}

export function BarChart<Item extends Bar>(props: BarChartProps<Item>) {
  const { bars, formatValue, formatTick, onPress, height = DEFAULT_HEIGHT } = props;
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const selected = bars.find((bar) => bar.label === selectedLabel);

  const largestValue = Math.max(0, ...bars.flatMap((bar) => [bar.value ?? 0, bar.target ?? 0]));
  const domain = [0, props.maxValue ?? (largestValue || 1)] as const;
  const scaleY = createScale(domain, [height, PLOT_PADDING]);
  const tickValues = props.tickValues ?? listTickValues(domain).filter((value) => value > 0);

  const findBarAt = (fraction: number) =>
    bars[Math.min(Math.floor(fraction * bars.length), bars.length - 1)];

  function handleTap(fraction: number) {
    const bar = findBarAt(fraction);
    if (bar) onPress?.(bar);
  }

  function renderBars(plotWidth: number) {
    const step = plotWidth / (bars.length - 1 + BAR_WIDTH_FRACTION);
    const buildPath = (bar: Item, value: number | null) =>
      buildBarPath({
        left: bars.indexOf(bar) * step,
        width: step * BAR_WIDTH_FRACTION,
        top: Math.min(scaleY(value ?? 0), height - MIN_BAR_HEIGHT),
        bottom: height,
      });
    const targetPath = bars.map((bar) => (bar.target ? buildPath(bar, bar.target) : '')).join('');
    const barsByColor = groupBy(bars, (bar): ColorName => (bar.value ? bar.color : 'inactive'));

    // One path for each colour, because every SVG element is a native view on a phone.
    return (
      <>
        {targetPath ? <Path d={targetPath} fill={colors.inactive} /> : null}
        <G opacity={selected ? UNSELECTED_OPACITY : 1}>
          {Array.from(barsByColor, ([color, group]) => (
            <Path
              key={color}
              d={group.map((bar) => buildPath(bar, bar.value)).join('')}
              fill={colors[color]}
            />
          ))}
        </G>
        {selected?.value ? (
          <Path d={buildPath(selected, selected.value)} fill={colors[selected.color]} />
        ) : null}
      </>
    );
  }

  return (
    <ChartFrame
      height={height}
      summary={props.summary}
      ticks={
        formatTick
          ? tickValues.map((value) => ({ label: formatTick(value), y: scaleY(value) }))
          : []
      }
      startLabel={bars[0]?.label ?? ''}
      endLabel={bars.at(-1)?.label ?? ''}
      axis={props.axis}
      readout={
        selected && {
          text: `${selected.label}: ${selected.value === null ? 'no data' : formatValue(selected.value, selected)}`,
          fraction: (bars.indexOf(selected) + 0.5) / bars.length,
        }
      }
      onTouch={(fraction) => setSelectedLabel(findBarAt(fraction)?.label)}
      onTap={onPress && handleTap}
      renderPlot={renderBars}
    />
  );
}
