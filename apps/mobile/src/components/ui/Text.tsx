import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { createStyleVariants } from '../style-variants';
import {
  colors,
  fonts,
  maxFontScales,
  textVariants,
  type ColorName,
  type TextVariant,
} from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const isHeadline = textVariants[variant].fontFamily === fonts.condensed;
  return (
    <NativeText
      maxFontSizeMultiplier={isHeadline ? maxFontScales.headline : maxFontScales.body}
      {...props}
      style={[styles.base, styles[variant], colorStyles[color], align && styles[align], style]}
    />
  );
}

// `flexShrink` makes text wrap inside a row on a phone, as it does in a browser.
const styles = StyleSheet.create({
  ...textVariants,
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const colorStyles = createStyleVariants(colors, (color) => ({ color }));
