import { clamp } from '@muster/core/lib/math';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../theme';

const BAR_HEIGHT = 8;
const MARKER_SIZE = 20;

export interface Zone {
  color: ColorName;
  /** The zone's share of the width, relative to the other zones. */
  size: number;
}

interface ZoneBarProps {
  /** Each with a different colour. */
  zones: readonly Zone[];
  /** Adds a marker, from 0 at the left edge to 1 at the right. */
  markerFraction?: number;
}

/** Decorative: state the zones and the value in text beside it. */
export function ZoneBar({ zones, markerFraction }: ZoneBarProps) {
  return (
    <View aria-hidden style={styles.bar}>
      {zones
        .filter(({ size }) => size > 0)
        .map(({ color, size }) => (
          <View key={color} style={[styles.zone, { flex: size, backgroundColor: colors[color] }]} />
        ))}
      {markerFraction === undefined ? null : (
        <View style={[styles.marker, { left: `${clamp(markerFraction, 0, 1) * 100}%` }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  zone: { height: BAR_HEIGHT, borderRadius: radii.pill },
  marker: {
    position: 'absolute',
    top: (BAR_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
});
