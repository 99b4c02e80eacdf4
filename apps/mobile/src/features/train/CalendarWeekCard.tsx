import { formatLogTotals, getLogTitle } from '@muster/core/history/log-format';
import {
  DAYS_PER_WEEK,
  addDays,
  formatDate,
  getWeekStart,
  type LocalDate,
} from '@muster/core/lib/dates';
import { joinDetails } from '@muster/core/lib/text';
import { router } from 'expo-router';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { selectUnits, type LocalLog } from '../../sync/selectors';
import { DayLabel } from '../programs/DayLabel';
import { DividedList } from '../programs/DividedList';
import { ScheduledWorkoutRow } from './ScheduledWorkoutRow';
import type { CalendarWeek } from './selectors';

function formatWeekTitle(weekStart: LocalDate, today: LocalDate): string {
  if (weekStart === getWeekStart(today)) return 'This week';
  if (weekStart === getWeekStart(addDays(today, DAYS_PER_WEEK))) return 'Next week';
  return `${formatDate(weekStart)} to ${formatDate(addDays(weekStart, DAYS_PER_WEEK - 1))}`;
}

function CompletedRow({ log }: { log: LocalLog }) {
  const units = useAppSelector(selectUnits);
  return (
    <ListRow
      leading={<DayLabel label={formatDate(log.date, 'ddd')} />}
      title={getLogTitle(log)}
      subtitle={joinDetails(
        'Done',
        formatLogTotals(log, units),
        log.syncState === 'pending' && 'pending sync',
      )}
      trailing={<Icon name="checkmark-circle" size={24} color="green" />}
      onPress={() => router.push(`/history/${log.id}`)}
    />
  );
}

export function CalendarWeekCard({ week: { weekStart, logs, upcoming } }: { week: CalendarWeek }) {
  const today = useAppSelector(selectToday);
  return (
    <Card testID="calendar-week" label={formatWeekTitle(weekStart, today)} gap="sm">
      <DividedList>
        {logs.map((log) => (
          <CompletedRow key={log.id} log={log} />
        ))}
        {upcoming.map((scheduled) => (
          <ScheduledWorkoutRow key={scheduled.workout.id} scheduled={scheduled} />
        ))}
      </DividedList>
    </Card>
  );
}
