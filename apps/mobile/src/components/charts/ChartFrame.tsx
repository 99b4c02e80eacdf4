import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { Column } from '../ui/Column';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const PAN_ACTIVATION_DISTANCE = 8;

interface ChartFrameProps {
  height: number;
  /** Spoken in place of the drawing. */
  summary: string;
  startLabel: string;
  endLabel: string;
  /** The touched value, shown between the two labels. */
  readout: string | undefined;
  onTouch: (x: number, width: number) => void;
  onTap?: (x: number, width: number) => void;
  renderContent: (width: number) => ReactNode;
}

/** Measures the width, tracks touches and labels the horizontal axis. */
export function ChartFrame({ height, onTouch, onTap, ...props }: ChartFrameProps) {
  const [width, setWidth] = useState(0);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => {
      onTouch(x, width);
      onTap?.(x, width);
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => onTouch(x, width));

  return (
    <Column gap="xs">
      {/* Rooted here and not at the app's root, so that launch does not load the gesture library. */}
      <GestureHandlerRootView style={{ height }}>
        <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={props.summary}
            style={{ height }}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          >
            {width > 0 ? (
              <Svg width={width} height={height}>
                {props.renderContent(width)}
              </Svg>
            ) : null}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <Row justify="space-between">
        <Text variant="small" color="muted">
          {props.startLabel}
        </Text>
        <Text aria-live="polite" variant="smallStrong">
          {props.readout}
        </Text>
        <Text variant="small" color="muted">
          {props.endLabel}
        </Text>
      </Row>
    </Column>
  );
}
