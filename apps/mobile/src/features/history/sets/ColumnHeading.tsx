import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Text } from '../../../components/ui/Text';

export function ColumnHeading({ label, style }: { label: string; style: StyleProp<TextStyle> }) {
  return (
    <Text
      variant="label"
      color="muted"
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.heading, style]}
    >
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({ heading: { letterSpacing: 1 } });
