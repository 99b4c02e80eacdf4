import { clamp } from '@muster/core/lib/math';
import { useState, type ReactNode } from 'react';
import { Dimensions, View, type LayoutChangeEvent } from 'react-native';
import Svg from 'react-native-svg';
import { sizes, spacing } from '../theme';
import { ChartCaption, type Readout } from './ChartCaption';
import { TouchArea } from './TouchArea';
import { ValueAxis, calculateAxisWidth, type Tick } from './ValueAxis';

/** The screen's gutter, and a card's border and padding. */
const CARD_INSET = spacing.lg + 1 + spacing.lg;

interface ChartFrameProps {
  height: number;
  /** Spoken in place of the drawing. */
  summary: string;
  ticks: readonly Tick[];
  startLabel: string;
  endLabel: string;
  /** Replaces the two labels. */
  axis?: ReactNode;
  readout: Readout | undefined;
  /** `fraction` runs from 0 at the left edge of the plot to 1 at its right edge. */
  onTouch: (fraction: number) => void;
  /** Defaults to `onTouch`. */
  onTap?: (fraction: number) => void;
  renderPlot: (plotWidth: number) => ReactNode;
}

/** The width inside a card. Starting from it draws a chart once, and not again after its layout. */
function estimateWidth(): number {
  return Math.min(Dimensions.get('window').width, sizes.maxContentWidth) - 2 * CARD_INSET;
}

/** Measures the width, tracks touches and draws both axes. */
export function ChartFrame({ height, ticks, onTouch, onTap, ...props }: ChartFrameProps) {
  const [width, setWidth] = useState(estimateWidth);
  const axisWidth = calculateAxisWidth(ticks);
  const plotWidth = width - axisWidth;
  const getFraction = (x: number) => clamp((x - axisWidth) / plotWidth, 0, 1);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered screen reports a width of 0. Keeping the last width avoids a redraw on return.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <View>
      <TouchArea
        onTap={(x) => (onTap ?? onTouch)(getFraction(x))}
        onDrag={(x) => onTouch(getFraction(x))}
      >
        <View
          accessible
          role="img"
          aria-label={props.summary}
          style={{ height }}
          onLayout={handleLayout}
        >
          <Svg width={width} height={height} viewBox={`${-axisWidth} 0 ${width} ${height}`}>
            <ValueAxis ticks={ticks} plotWidth={plotWidth} />
            {props.renderPlot(plotWidth)}
          </Svg>
        </View>
      </TouchArea>
      <ChartCaption
        startLabel={props.startLabel}
        endLabel={props.endLabel}
        axis={props.axis}
        readout={props.readout}
        axisWidth={axisWidth}
      />
    </View>
  );
}
