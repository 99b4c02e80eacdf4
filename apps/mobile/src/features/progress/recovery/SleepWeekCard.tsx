import { formatDate } from '@muster/core/lib/dates';
import type { SleepWeek } from '@muster/core/progress/sleep-week';
import { SLEEP_TARGET_MINUTES } from '@muster/core/readiness/score';
import { formatDuration, formatHoursMinutes } from '@muster/core/units/format';
import { BarChart } from '../../../components/charts/BarChart';
import { Card } from '../../../components/ui/Card';
import { FigureRow } from '../../../components/ui/FigureRow';
import { Text } from '../../../components/ui/Text';

const CHART_HEIGHT = 116;

function formatMinutes(minutes: number): string {
  return formatDuration(minutes * 60);
}

export function SleepWeekCard({ sleep }: { sleep: SleepWeek }) {
  const { nights, recordedNightCount, meanMinutes, shortfallMinutes } = sleep;
  const target = formatMinutes(SLEEP_TARGET_MINUTES);

  return (
    <Card
      testID="sleep-week"
      label="Sleep"
      accessory={`${recordedNightCount} of the last ${nights.length} nights`}
    >
      <FigureRow
        figures={[
          { label: 'Average night', value: formatHoursMinutes(meanMinutes), unit: 'h' },
          {
            label: `Short of ${target}, in all`,
            value: formatHoursMinutes(shortfallMinutes),
            unit: 'h',
          },
        ]}
      />
      <BarChart
        bars={nights.map(({ date, minutes }) => ({
          label: formatDate(date, 'ddd D MMM'),
          value: minutes,
          target: minutes === null ? undefined : SLEEP_TARGET_MINUTES,
          color: 'indigo',
        }))}
        height={CHART_HEIGHT}
        tickValues={[SLEEP_TARGET_MINUTES / 2, SLEEP_TARGET_MINUTES]}
        formatTick={formatMinutes}
        formatValue={formatMinutes}
        summary={`Sleep over ${nights.length} nights: ${formatMinutes(shortfallMinutes)} short of ${target} a night.`}
      />
      <Text
        variant="small"
        color="muted"
      >{`Grey: how far each night fell short of ${target}. A long night does not cancel a short one.`}</Text>
    </Card>
  );
}
