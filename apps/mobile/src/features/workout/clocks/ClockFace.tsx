import { getCurrentPeriod, type Clock, type Period } from '@muster/core/player/clock';
import { describeClock } from '@muster/core/player/clock-format';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ColorName } from '../../../components/theme';
import { Ring } from '../../../components/ui/Ring';
import { Text } from '../../../components/ui/Text';

const MAX_RING_SIZE = 296;
const RING_WIDTH_FRACTION = 0.76;
const RING_HEIGHT_FRACTION = 0.4;
/** Font size as a fraction of the ring's size. "1:02:03" is too wide for the larger one. */
const TIME_SIZE_FRACTIONS = { minutes: 0.33, hours: 0.26 };

const PERIOD_COLORS: Record<Period['kind'], ColorName> = {
  lead_in: 'amber',
  work: 'accent',
  rest: 'info',
};

/** An open-ended period has no end to count toward, so its ring goes round once a minute. */
function calculateRingFraction({ periodElapsedMs }: Clock, { durationSec }: Period): number {
  const elapsedSec = periodElapsedMs / 1000;
  return durationSec ? elapsedSec / durationSec : (elapsedSec % 60) / 60;
}

export function ClockFace({ clock }: { clock: Clock }) {
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_RING_SIZE, width * RING_WIDTH_FRACTION, height * RING_HEIGHT_FRACTION);
  const period = getCurrentPeriod(clock);
  const color = period ? PERIOD_COLORS[period.kind] : 'green';
  const { label, time, caption } = describeClock(clock);
  const hasHours = time.split(':').length > 2;
  const fontSize = size * TIME_SIZE_FRACTIONS[hasHours ? 'hours' : 'minutes'];

  return (
    <Ring
      size={size}
      color={color}
      fraction={period ? calculateRingFraction(clock, period) : 1}
      label={[label, time, caption].filter(Boolean).join(', ')}
    >
      <Text
        variant="label"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.line}
      >
        {label}
      </Text>
      <Text
        variant="display"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.1 }}
      >
        {time}
      </Text>
      <Text color="muted" align="center" maxFontSizeMultiplier={1.3} style={styles.line}>
        {caption}
      </Text>
    </Ring>
  );
}

const styles = StyleSheet.create({ line: { maxWidth: '68%' } });
