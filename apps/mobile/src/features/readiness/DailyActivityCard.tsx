import { addDays, type LocalDate } from '@muster/core/lib/dates';
import { joinDetails } from '@muster/core/lib/text';
import { listDayMetrics, type DailyMetric } from '@muster/core/readiness/metric';
import { formatNumber } from '@muster/core/units/format';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';

function describeActivity(metrics: readonly DailyMetric[], date: LocalDate): string {
  const dayMetrics = listDayMetrics(metrics, date);
  const [steps] = dayMetrics.flatMap((metric) => metric.steps ?? []);
  const [activeKcal] = dayMetrics.flatMap((metric) => metric.activeKcal ?? []);
  return joinDetails(
    steps !== undefined && `${formatNumber(steps)} steps`,
    activeKcal !== undefined && `${formatNumber(activeKcal)} active kcal`,
  );
}

export function DailyActivityCard({
  date,
  metrics,
}: {
  date: LocalDate;
  metrics: readonly DailyMetric[];
}) {
  const days = [
    { label: 'Day before', description: describeActivity(metrics, addDays(date, -1)) },
    { label: 'This day', description: describeActivity(metrics, date) },
  ].filter(({ description }) => description !== '');
  if (days.length === 0) return null;

  return (
    <Card label="Activity" accessory="not part of the score" gap="sm">
      {days.map(({ label, description }) => (
        <ListRow key={label} title={description} subtitle={label} />
      ))}
    </Card>
  );
}
