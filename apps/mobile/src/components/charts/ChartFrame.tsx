import { clamp } from '@muster/core/lib/math';
import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { ChartCaption, type Readout } from './ChartCaption';
import { ValueAxis, calculateAxisWidth, type Tick } from './ValueAxis';

const PAN_ACTIVATION_DISTANCE = 8;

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

/** Measures the width, tracks touches and draws both axes. */
export function ChartFrame({ height, ticks, onTouch, onTap, ...props }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const axisWidth = calculateAxisWidth(ticks);
  const plotWidth = width - axisWidth;
  const getFraction = (x: number) => clamp((x - axisWidth) / plotWidth, 0, 1);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .onStart(({ x }) => (onTap ?? onTouch)(getFraction(x)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => onTouch(getFraction(x)));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered screen reports a width of 0. Keeping the last width avoids a redraw on return.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    // Rooted here and not at the app's root, so that launch does not load the gesture library.
    <GestureHandlerRootView style={{ minHeight: height }}>
      <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={props.summary}
          style={{ height }}
          onLayout={handleLayout}
        >
          {plotWidth > 0 ? (
            <Svg width={width} height={height} viewBox={`${-axisWidth} 0 ${width} ${height}`}>
              <ValueAxis ticks={ticks} plotWidth={plotWidth} />
              {props.renderPlot(plotWidth)}
            </Svg>
          ) : null}
        </View>
      </GestureDetector>
      <ChartCaption
        startLabel={props.startLabel}
        endLabel={props.endLabel}
        axis={props.axis}
        readout={props.readout}
        axisWidth={axisWidth}
      />
    </GestureHandlerRootView>
  );
}
