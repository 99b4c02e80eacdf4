import type { ImportSummary } from '@muster/core/imports/endpoints';
import { formatDate } from '@muster/core/lib/dates';
import { formatCount } from '@muster/core/lib/text';
import { SOURCE_NAMES } from '@muster/core/readiness/metric';
import { formatNumber } from '@muster/core/units/format';
import { router } from 'expo-router';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Column';
import { FigureRow } from '../../components/ui/FigureRow';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';

export function ImportSummaryCard({ summary }: { summary: ImportSummary }) {
  const { source, days, from, to, skippedValues } = summary;
  return (
    <Card
      testID="import-summary"
      label={source === 'manual' ? 'Your sheet' : SOURCE_NAMES[source]}
      accessory={<Badge label="Imported" tone="green" icon="checkmark" />}
    >
      <Column role="status">
        <Text variant="heading">{formatCount(days, 'day')}</Text>
        <Text color="muted">{`${formatDate(from, 'D MMM YYYY')} to ${formatDate(to, 'D MMM YYYY')}`}</Text>
      </Column>
      <FigureRow
        figures={[
          { label: 'with HRV', value: formatNumber(summary.hrvDays) },
          { label: 'with pulse', value: formatNumber(summary.restingHrDays) },
          { label: 'with sleep', value: formatNumber(summary.sleepDays) },
        ]}
      />
      {skippedValues > 0 ? (
        <Notice
          tone="amber"
          message={`Left out ${formatCount(skippedValues, 'reading')} that could not be right.`}
        />
      ) : null}
      <Button label="See the latest day" onPress={() => router.push(`/readiness?date=${to}`)} />
    </Card>
  );
}
