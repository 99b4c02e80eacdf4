import { formatDate, listDates, type DateRange, type LocalDate } from '@muster/core/lib/dates';
import { formatList } from '@muster/core/lib/text';
import {
  bandSchema,
  calculateReadiness,
  getBand,
  type ReadinessInputs,
} from '@muster/core/readiness/score';
import { BarChart } from '../../components/charts/BarChart';
import { BAND_STYLES } from './bands';

interface ReadinessChartProps {
  range: DateRange;
  inputs: ReadinessInputs;
  onPressDate: (date: LocalDate) => void;
}

export function ReadinessChart({ range, inputs, onPressDate }: ReadinessChartProps) {
  const reports = listDates(range).map((date) => calculateReadiness(date, inputs));
  const bandCounts = bandSchema.options.map(
    (band) => `${reports.filter((report) => report.band === band).length} ${band}`,
  );

  return (
    <BarChart
      bars={reports.map(({ date, score, band }) => ({
        date,
        label: formatDate(date),
        value: score,
        color: BAND_STYLES[band].color,
      }))}
      maxValue={100}
      formatValue={(score) => `${score}, ${getBand(score)}`}
      summary={`Readiness over ${reports.length} days: ${formatList(bandCounts)}.`}
      onPress={(bar) => onPressDate(bar.date)}
    />
  );
}
