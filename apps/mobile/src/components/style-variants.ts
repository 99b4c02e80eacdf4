import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { spacing } from './theme';

/** Creates one static style for each token, so that a render allocates no style object. */
export function createStyleVariants<
  Name extends string,
  Value,
  Style extends ViewStyle | TextStyle,
>(tokens: Record<Name, Value>, createStyle: (value: Value) => Style): Record<Name, Style> {
  const entries = Object.entries<Value>(tokens).map(([name, value]) => [name, createStyle(value)]);
  return StyleSheet.create(Object.fromEntries(entries) as Record<Name, Style>);
}

export const gapStyles = createStyleVariants(spacing, (gap) => ({ gap }));

export const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
});
