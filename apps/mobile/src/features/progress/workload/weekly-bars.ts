import { formatDate, type DateRange } from '@muster/core/lib/dates';
import type { Bar } from '../../../components/charts/BarChart';

/** Labels carry their year when there are more weeks than this. */
const MAX_SHORT_PERIOD_WEEKS = 26;

/** One bar for each week, labelled with its Monday. The last is the current week. */
export function buildWeeklyBars<Week extends DateRange>(
  weeks: readonly Week[],
  getValues: (week: Week) => Pick<Bar, 'value' | 'target'>,
): Bar[] {
  const template = weeks.length > MAX_SHORT_PERIOD_WEEKS ? 'D MMM YYYY' : 'D MMM';
  return weeks.map((week, index) => {
    const isCurrent = index === weeks.length - 1;
    return {
      label: isCurrent ? 'This week' : `Week of ${formatDate(week.from, template)}`,
      color: isCurrent ? 'accent' : 'info',
      ...getValues(week),
    };
  });
}
