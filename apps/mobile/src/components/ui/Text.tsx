import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, textVariants, type ColorName, type TextVariant } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  return (
    <NativeText
      {...props}
      style={[styles.base, styles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

// `flexShrink` makes text wrap inside a row on a phone, as it does in a browser.
const styles = StyleSheet.create({ ...textVariants, base: { flexShrink: 1 } });
