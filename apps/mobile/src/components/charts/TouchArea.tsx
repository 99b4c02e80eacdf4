import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { DRAG_THRESHOLD, type TouchAreaProps } from './touch-area-props';

export function TouchArea({ onTap, onDrag, children }: TouchAreaProps) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onTap(x));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => onDrag(x));

  return (
    // Rooted here and not at the app's root, so that launch does not load the gesture library.
    <GestureHandlerRootView style={styles.root}>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>{children}</GestureDetector>
    </GestureHandlerRootView>
  );
}

// Replaces the root view's default of `flex: 1`, so that it takes the height of its child.
const styles = StyleSheet.create({ root: { flex: 0 } });
