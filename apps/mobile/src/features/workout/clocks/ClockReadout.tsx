import { StyleSheet } from 'react-native';
import type { ColorName } from '../../../components/theme';
import { Column } from '../../../components/ui/Column';
import { Text } from '../../../components/ui/Text';

interface ClockReadoutProps {
  label: string;
  value: string;
  color: ColorName;
}

export function ClockReadout({ label, value, color }: ClockReadoutProps) {
  return (
    <Column fill accessible role="timer" aria-label={`${label}, ${value}`}>
      <Text variant="label" color="muted" numberOfLines={1}>
        {label}
      </Text>
      <Text variant="display" color={color} maxFontSizeMultiplier={1.2} style={styles.value}>
        {value}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ value: { fontSize: 40, lineHeight: 44 } });
