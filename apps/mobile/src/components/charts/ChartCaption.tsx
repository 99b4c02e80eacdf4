import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../theme';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

export interface Readout {
  text: string;
  /** The position of the touched value, from 0 at the left edge of the plot to 1 at the right. */
  fraction: number;
}

interface ChartCaptionProps {
  startLabel: string;
  endLabel: string;
  readout: Readout | undefined;
  axisWidth: number;
  axis: ReactNode;
}

/** Labels both ends of the horizontal axis, or shows the touched value in their place. */
export function ChartCaption({
  startLabel,
  endLabel,
  readout,
  axisWidth,
  axis,
}: ChartCaptionProps) {
  if (readout) {
    return (
      <Row gap="none" style={styles.caption}>
        <View style={{ flexGrow: readout.fraction }} />
        <View style={styles.readout}>
          <Text aria-live="polite" variant="smallStrong" color="onAccent">
            {readout.text}
          </Text>
        </View>
        <View style={{ flexGrow: 1 - readout.fraction }} />
      </Row>
    );
  }

  if (axis) return <View style={[styles.caption, { paddingLeft: axisWidth }]}>{axis}</View>;

  const labels = startLabel === endLabel ? [startLabel] : [startLabel, endLabel];
  return (
    <Row
      justify={labels.length === 1 ? 'center' : 'space-between'}
      style={[styles.caption, { paddingLeft: axisWidth }]}
    >
      {labels.map((label) => (
        <Text key={label} variant="small" color="muted">
          {label}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: 22, marginTop: spacing.xs },
  readout: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
});
