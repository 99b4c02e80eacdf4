import type { LocalDate } from '@muster/core/lib/dates';
import { formatCount } from '@muster/core/lib/text';
import type { EventFit, Schedule } from '@muster/core/training/schedule';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { formatPlanDate } from '../descriptions';

interface EventFitNoticeProps {
  schedule: Schedule | null;
  onMoveEvent: (date: LocalDate) => void;
  onBrowsePrograms: () => void;
}

function describeMisfit({ status, idealDate }: EventFit, droppedCount: number) {
  const date = formatPlanDate(idealDate);
  switch (status) {
    case 'passed':
      return {
        title: 'Your event date has passed',
        message:
          'If you did the event, log it as the last workout. Otherwise move the date or choose another program.',
      };
    case 'too_soon':
      return {
        title: 'Not enough days',
        message: `Even the key workouts, tests and taper do not fit before your event. The full plan runs to ${date}.`,
      };
    case 'weeks_to_spare':
      return {
        title: 'Time to spare',
        message: `You will be ready on ${date}, more than a week early, and a taper does not keep. Move the date, or do a shorter program first and start this one later.`,
      };
    case 'compressed':
      return {
        title: `${droppedCount} workouts left out`,
        message:
          'Key workouts, tests and the taper all stay, so hard days come closer together than this program intends. A later date is better if you have the choice.',
      };
    case 'fits':
      if (droppedCount === 0) return null;
      return {
        title: `${formatCount(droppedCount, 'workout')} left out`,
        message: 'That gets you to your event on time. Key workouts, tests and the taper all stay.',
      };
  }
}

/** Says why the whole plan does not end on the event date, and offers another date or program. */
export function EventFitNotice({ schedule, onMoveEvent, onBrowsePrograms }: EventFitNoticeProps) {
  const eventFit = schedule?.eventFit;
  const misfit = eventFit && describeMisfit(eventFit, schedule.dropped.length);
  if (!misfit) return null;

  const doesFit = eventFit.status === 'fits';
  return (
    <Notice {...misfit} tone={doesFit ? 'info' : 'amber'}>
      <Button
        label={`Move the event to ${formatPlanDate(eventFit.idealDate)}`}
        onPress={() => onMoveEvent(eventFit.idealDate)}
      />
      {doesFit ? null : <Button label="See other programs" onPress={onBrowsePrograms} />}
    </Notice>
  );
}
