import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '../theme';

interface RowProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...props }: RowProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[styles.row, wrap && styles.wrap, layout, style]} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
