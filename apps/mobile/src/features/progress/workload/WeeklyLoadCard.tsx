import type { LocalDate } from '@muster/core/lib/dates';
import { calculateMeanWeeklyLoad, type TrainingWeek } from '@muster/core/progress/training-totals';
import { formatNumber } from '@muster/core/units/format';
import { BarChart } from '../../../components/charts/BarChart';
import { Card } from '../../../components/ui/Card';
import { FigureRow } from '../../../components/ui/FigureRow';
import { buildWeeklyBars } from './weekly-bars';

interface WeeklyLoadCardProps {
  weeks: readonly TrainingWeek[];
  firstLogDate: LocalDate;
}

export function WeeklyLoadCard({ weeks, firstLogDate }: WeeklyLoadCardProps) {
  const meanLoad = calculateMeanWeeklyLoad(weeks, firstLogDate);
  const highestLoad = Math.max(...weeks.map(({ load }) => load));

  return (
    <Card testID="weekly-load" label="Weekly load" accessory="minutes × effort">
      <FigureRow
        figures={[
          { label: 'This week', value: formatNumber(weeks.at(-1)?.load ?? 0) },
          { label: 'Last week', value: formatNumber(weeks.at(-2)?.load ?? 0) },
          { label: 'Average', value: meanLoad === null ? '–' : formatNumber(meanLoad) },
        ]}
      />
      <BarChart
        bars={buildWeeklyBars(weeks, ({ load }) => ({ value: load }))}
        formatTick={formatNumber}
        formatValue={(load) => `load ${formatNumber(load)}`}
        summary={`Weekly load over ${weeks.length} weeks. The highest was ${formatNumber(highestLoad)}.`}
      />
    </Card>
  );
}
