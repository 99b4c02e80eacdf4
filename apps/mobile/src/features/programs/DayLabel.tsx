import { StyleSheet } from 'react-native';
import { Text } from '../../components/ui/Text';

/** The fixed-width column that starts a workout's row. */
export function DayLabel({ label, isToday }: { label: string; isToday?: boolean }) {
  return (
    <Text variant="label" color={isToday ? 'accent' : 'muted'} style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { minWidth: 40, flexShrink: 0 } });
