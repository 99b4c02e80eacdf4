import { Path, Text as SvgText } from 'react-native-svg';
import { colors, fonts, spacing } from '../theme';

const FONT_SIZE = 12;
const CHARACTER_WIDTH = 6.5;

export interface Tick {
  label: string;
  y: number;
}

/** Estimated from the longest label, because SVG text cannot be measured before it is drawn. */
export function calculateAxisWidth(ticks: readonly Tick[]): number {
  if (ticks.length === 0) return 0;
  return Math.max(...ticks.map(({ label }) => label.length)) * CHARACTER_WIDTH + spacing.sm;
}

/** Grid lines across the plot, which starts at x = 0, with their labels to its left. */
export function ValueAxis({ ticks, plotWidth }: { ticks: readonly Tick[]; plotWidth: number }) {
  if (ticks.length === 0) return null;
  return (
    <>
      <Path d={ticks.map(({ y }) => `M0,${y}H${plotWidth}`).join('')} stroke={colors.border} />
      {ticks.map(({ label, y }) => (
        <SvgText
          key={y}
          x={-spacing.sm}
          y={y + FONT_SIZE / 3}
          textAnchor="end"
          fill={colors.muted}
          fontFamily={fonts.regular}
          fontSize={FONT_SIZE}
        >
          {label}
        </SvgText>
      ))}
    </>
  );
}
