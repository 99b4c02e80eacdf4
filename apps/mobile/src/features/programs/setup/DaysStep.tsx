import type { Program } from '@muster/core/catalogue/program';
import { addDays } from '@muster/core/lib/dates';
import { findAlignedStartDate } from '@muster/core/training/plan-changes';
import type { Control } from 'react-hook-form';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { DateField } from '../../../components/ui/DateField';
import { useField } from '../../../hooks/use-field';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { formatPlanDate } from '../descriptions';
import { WeekdaysField } from '../schedule/WeekdaysField';
import type { SetupValues } from './setup-form';

const MAX_DAYS_TO_START = 365;

export function DaysStep({
  program,
  control,
}: {
  program: Program;
  control: Control<SetupValues>;
}) {
  const today = useAppSelector(selectToday);
  const weekdays = useField(control, 'trainingWeekdays');
  const startDate = useField(control, 'startDate');
  const alignedDate = findAlignedStartDate(startDate.value, weekdays.value);
  const hasAllDays = weekdays.value.length === program.daysPerWeek;
  const canAlign = hasAllDays && alignedDate !== startDate.value;

  return (
    <>
      <Card>
        <WeekdaysField {...weekdays} program={program} />
      </Card>
      <Card>
        <DateField
          {...startDate}
          label="First workout"
          hint={
            hasAllDays
              ? `With a start on ${formatPlanDate(alignedDate)}, each week’s last workout falls on your last training day of the week.`
              : undefined
          }
          min={today}
          max={addDays(today, MAX_DAYS_TO_START)}
        />
        {canAlign ? (
          <Button
            label={`Start on ${formatPlanDate(alignedDate)}`}
            onPress={() => startDate.onChange(alignedDate)}
          />
        ) : null}
        {startDate.value > today ? (
          <Button label="Start today" onPress={() => startDate.onChange(today)} />
        ) : null}
      </Card>
    </>
  );
}
