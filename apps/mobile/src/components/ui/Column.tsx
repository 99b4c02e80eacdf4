import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '../theme';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  /** Takes an equal share of the parent's free space. */
  fill?: boolean;
}

export function Column({ gap = 'none', align, fill, style, ...props }: ColumnProps) {
  return (
    <View
      {...props}
      style={[fill && styles.fill, { gap: spacing[gap], alignItems: align }, style]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
