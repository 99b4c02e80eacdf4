import type { LocalDate } from '@muster/core/lib/dates';
import { joinDetails } from '@muster/core/lib/text';
import {
  SOURCE_NAMES,
  getMetricId,
  listDayMetrics,
  type DailyMetric,
} from '@muster/core/readiness/metric';
import { hasRecoveryData } from '@muster/core/readiness/score';
import { formatHoursMinutes, formatNumber } from '@muster/core/units/format';
import { router } from 'expo-router';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteRecords, saveRecords } from '../../sync/writes';
import { selectMetricExclusions } from './selectors';

function SourceRecordRow({ metric }: { metric: DailyMetric }) {
  const dispatch = useAppDispatch();
  const id = getMetricId(metric);
  const isExcluded = useAppSelector(selectMetricExclusions).some(
    (exclusion) => getMetricId(exclusion) === id,
  );
  const { source, hrvMs, restingHr, sleepMinutes } = metric;
  const actionLabel = isExcluded ? 'Use again' : 'Set aside';

  function toggleExclusion() {
    void dispatch(
      isExcluded
        ? deleteRecords('metricExclusions', [id])
        : saveRecords('metricExclusions', [metric]),
    );
  }

  return (
    <ListRow
      title={SOURCE_NAMES[source]}
      badge={isExcluded ? <Badge label="Not counted" /> : null}
      subtitle={joinDetails(
        hrvMs !== null && `${formatNumber(hrvMs)} ms`,
        restingHr !== null && `${formatNumber(restingHr)} bpm`,
        sleepMinutes !== null && `${formatHoursMinutes(sleepMinutes)} asleep`,
      )}
      trailing={
        <Button
          label={actionLabel}
          accessibilityLabel={`${actionLabel}: ${SOURCE_NAMES[source]}`}
          onPress={toggleExclusion}
        />
      }
    />
  );
}

export function SourceRecordsCard({
  date,
  allMetrics,
}: {
  date: LocalDate;
  allMetrics: readonly DailyMetric[];
}) {
  const metrics = listDayMetrics(allMetrics, date).filter(hasRecoveryData);

  return (
    <Card label="Records for this night">
      {metrics.map((metric) => (
        <SourceRecordRow key={metric.source} metric={metric} />
      ))}
      <Text variant="small" color="muted">
        {metrics.length > 0
          ? 'If a watch died or slipped in the night, set its record aside and enter your own.'
          : 'No source has reported this night.'}
      </Text>
      <Button
        icon="create-outline"
        label="Enter by hand"
        onPress={() => router.push(`/morning?date=${date}`)}
      />
    </Card>
  );
}
