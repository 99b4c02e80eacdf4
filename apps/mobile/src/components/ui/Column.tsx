import { StyleSheet, View, type ViewProps } from 'react-native';
import { alignStyles, gapStyles } from '../style-variants';
import type { SpacingName } from '../theme';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: keyof typeof alignStyles;
  /** Takes an equal share of the parent's free space. */
  fill?: boolean;
}

export function Column({ gap = 'none', align, fill, style, ...props }: ColumnProps) {
  return (
    <View
      {...props}
      style={[fill && styles.fill, gapStyles[gap], align && alignStyles[align], style]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
