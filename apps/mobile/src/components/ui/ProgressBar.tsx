import { clamp } from '@muster/core/lib/math';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../theme';

/** Decorative: state the figure in text beside it. */
export function ProgressBar({ fraction, color }: { fraction: number; color: ColorName }) {
  const fill = {
    width: `${clamp(fraction, 0, 1) * 100}%`,
    backgroundColor: colors[color],
  } as const;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.bar, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.raised },
});
