import type { ColorName } from '../theme';
import { Text } from './Text';

export interface FigureProps {
  value: string;
  unit?: string;
  color?: ColorName;
}

/** A large number with a small unit. */
export function Figure({ value, unit, color }: FigureProps) {
  return (
    <Text variant="figure" color={color} style={{ flexShrink: 0 }}>
      {value}
      {unit ? <Text variant="small" color="muted">{` ${unit}`}</Text> : null}
    </Text>
  );
}
