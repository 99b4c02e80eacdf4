import { clamp } from '@muster/core/lib/math';
import { useState } from 'react';
import { Rect } from 'react-native-svg';
import { colors, type ColorName } from '../theme';
import { ChartFrame } from './ChartFrame';

const HEIGHT = 80;
const BAR_WIDTH_FRACTION = 0.78;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_RADIUS = 4;
const UNSELECTED_OPACITY = 0.5;

export interface Bar {
  label: string;
  /** Null leaves a gap. */
  value: number | null;
  color: ColorName;
}

interface BarChartProps<Item extends Bar> {
  bars: readonly Item[];
  summary: string;
  /** Formats a value with its unit. */
  formatValue: (value: number) => string;
  /** The value of a full-height bar. Defaults to the largest value. */
  maxValue?: number;
  onPress?: (bar: Item) => void;
}

export function BarChart<Item extends Bar>({ bars, formatValue, ...props }: BarChartProps<Item>) {
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selected = bars[selectedIndex];
  const maxValue = props.maxValue ?? Math.max(Number.EPSILON, ...bars.map((bar) => bar.value ?? 0));

  const findIndexAt = (x: number, width: number) =>
    clamp(Math.floor((x / width) * bars.length), 0, bars.length - 1);

  function handleTap(x: number, width: number) {
    const bar = bars[findIndexAt(x, width)];
    if (bar) props.onPress?.(bar);
  }

  function renderBars(width: number) {
    const step = width / (bars.length - 1 + BAR_WIDTH_FRACTION);
    return bars.map(({ label, value, color }, index) => {
      const height = Math.max(MIN_BAR_HEIGHT, ((value ?? 0) / maxValue) * HEIGHT);
      return (
        <Rect
          key={label}
          x={index * step}
          y={HEIGHT - height}
          width={step * BAR_WIDTH_FRACTION}
          height={height}
          rx={Math.min(MAX_BAR_RADIUS, step / 3)}
          fill={value === null ? colors.raised : colors[color]}
          opacity={selected && index !== selectedIndex ? UNSELECTED_OPACITY : 1}
        />
      );
    });
  }

  return (
    <ChartFrame
      height={HEIGHT}
      summary={props.summary}
      startLabel={bars[0]?.label ?? ''}
      endLabel={bars.at(-1)?.label ?? ''}
      readout={
        selected &&
        `${selected.label}: ${selected.value === null ? 'no data' : formatValue(selected.value)}`
      }
      onTouch={(x, width) => setSelectedIndex(findIndexAt(x, width))}
      onTap={handleTap}
      renderContent={renderBars}
    />
  );
}
