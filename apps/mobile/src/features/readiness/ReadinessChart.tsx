import { formatDate, type LocalDate } from '@muster/core/lib/dates';
import { formatList } from '@muster/core/lib/text';
import { countDaysInBand } from '@muster/core/progress/readiness-history';
import {
  MIN_AMBER_SCORE,
  MIN_GREEN_SCORE,
  bandSchema,
  getBand,
  type Readiness,
} from '@muster/core/readiness/score';
import { BarChart } from '../../components/charts/BarChart';
import { BAND_STYLES } from './bands';

const HEIGHT = 120;
const MAX_SCORE = 100;

interface ReadinessChartProps {
  /** Consecutive days, oldest first. */
  days: readonly Readiness[];
  onPressDate: (date: LocalDate) => void;
}

export function ReadinessChart({ days, onPressDate }: ReadinessChartProps) {
  const bandCounts = bandSchema.options.map((band) => `${countDaysInBand(days, band)} ${band}`);

  return (
    <BarChart
      bars={days.map(({ date, score, band }) => ({
        date,
        label: formatDate(date),
        value: score,
        color: BAND_STYLES[band].color,
      }))}
      height={HEIGHT}
      maxValue={MAX_SCORE}
      tickValues={[MIN_AMBER_SCORE, MIN_GREEN_SCORE, MAX_SCORE]}
      formatTick={String}
      formatValue={(score) => `${score}, ${getBand(score)}`}
      summary={`Readiness over ${days.length} days: ${formatList(bandCounts)}.`}
      onPress={(bar) => onPressDate(bar.date)}
    />
  );
}
