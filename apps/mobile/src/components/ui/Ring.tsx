import { clamp } from '@muster/core/lib/math';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, type ColorName } from '../theme';

const STROKE_WIDTH = 12;

interface RingProps {
  size: number;
  fraction: number;
  color: ColorName;
  /** Spoken in place of the ring and its contents. */
  label: string;
  children: ReactNode;
}

export function Ring({ size, fraction, color, label, children }: RingProps) {
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - STROKE_WIDTH / 2,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.raised} />
        {fraction > 0 ? (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * clamp(fraction, 0, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        ) : null}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
