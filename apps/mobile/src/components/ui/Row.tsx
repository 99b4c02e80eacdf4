import { StyleSheet, View, type ViewProps } from 'react-native';
import { alignStyles, gapStyles } from '../style-variants';
import type { SpacingName } from '../theme';

interface RowProps extends ViewProps {
  gap?: SpacingName;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', justify, wrap, style, ...props }: RowProps) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        gapStyles[gap],
        alignStyles[align],
        justify && justifyStyles[justify],
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});
