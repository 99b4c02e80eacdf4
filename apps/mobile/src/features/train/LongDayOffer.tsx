import { formatList } from '@muster/core/lib/text';
import { findLongDayShift, type LongDayShift } from '@muster/core/training/long-day';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useAppDispatch } from '../../store/hooks';
import { WEEKDAYS, formatPlanDate } from '../programs/descriptions';
import { saveEnrollment } from '../programs/enrollment-actions';
import type { ActivePlan } from '../programs/selectors';

function formatRecurringWeekday(weekday: number): string {
  return `${WEEKDAYS[weekday - 1]?.name}s`;
}

function describeCost({ dayOffDate, skippedWorkouts }: LongDayShift): string {
  if (dayOffDate) return `To move it, take ${formatPlanDate(dayOffDate)} off.`;
  return `To move it, skip ${formatList(skippedWorkouts.map(({ title }) => `“${title}”`))} once.`;
}

export function LongDayOffer({ plan }: { plan: ActivePlan }) {
  const dispatch = useAppDispatch();
  const shift = findLongDayShift(plan);
  if (!shift) return null;

  return (
    <Card label="Long day">
      <Text>
        {`Your long day now falls on ${formatRecurringWeekday(shift.fromWeekday)}. ${describeCost(shift)}`}
      </Text>
      <Button
        label={`Move it to ${formatRecurringWeekday(shift.toWeekday)}`}
        onPress={() => void dispatch(saveEnrollment(shift.enrollment))}
      />
    </Card>
  );
}
