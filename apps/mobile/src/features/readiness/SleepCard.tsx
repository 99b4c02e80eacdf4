import { joinDetails } from '@muster/core/lib/text';
import type { SleepMetric } from '@muster/core/readiness/score';
import { formatHoursMinutes, formatNumber } from '@muster/core/units/format';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../components/theme';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { Row } from '../../components/ui/Row';
import { Text } from '../../components/ui/Text';

const STAGES = [
  { field: 'deepMin', label: 'Deep', backgroundColor: colors.indigo },
  { field: 'remMin', label: 'REM', backgroundColor: colors.info },
  { field: 'lightMin', label: 'Light', backgroundColor: colors.slate },
  { field: 'awakeMin', label: 'Awake', backgroundColor: colors.text },
] as const;

export function SleepCard({ sleep }: { sleep: SleepMetric }) {
  const stages = STAGES.map((stage) => ({ ...stage, minutes: sleep[stage.field] ?? 0 })).filter(
    ({ minutes }) => minutes > 0,
  );
  const quality = sleep.sleepScore !== null && `quality ${formatNumber(sleep.sleepScore)}`;

  return (
    <Card
      label="Sleep"
      accessory={joinDetails(`${formatHoursMinutes(sleep.sleepMinutes)} asleep`, quality)}
    >
      {stages.length === 0 ? (
        <Text variant="small" color="muted">
          No sleep stages were recorded for this night.
        </Text>
      ) : (
        <>
          <Row aria-hidden style={styles.stageBar}>
            {stages.map(({ field, minutes, backgroundColor }) => (
              <View key={field} style={[styles.stage, { flex: minutes, backgroundColor }]} />
            ))}
          </Row>
          <Row wrap justify="space-between">
            {stages.map(({ field, label, minutes, backgroundColor }) => (
              <Column key={field} accessible>
                <Row gap="xs">
                  <View style={[styles.swatch, { backgroundColor }]} />
                  <Text variant="small" color="muted">
                    {label}
                  </Text>
                </Row>
                <Text variant="figure">{formatHoursMinutes(minutes)}</Text>
              </Column>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stageBar: { gap: 2 },
  stage: { height: 14, borderRadius: spacing.xs },
  swatch: { width: 7, height: 7, borderRadius: radii.pill },
});
