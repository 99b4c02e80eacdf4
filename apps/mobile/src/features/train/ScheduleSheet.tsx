import { zodResolver } from '@hookform/resolvers/zod';
import {
  createScheduleChoicesSchema,
  type ScheduleChoices,
} from '@muster/core/training/enrollment';
import { changeSchedule, previewSchedule } from '@muster/core/training/plan-changes';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { RecordSheet } from '../../components/ui/RecordSheet';
import { useField } from '../../hooks/use-field';
import { useAppDispatch } from '../../store/hooks';
import { saveEnrollment } from '../programs/enrollment-actions';
import { EventDateField } from '../programs/schedule/EventDateField';
import { EventFitNotice } from '../programs/schedule/EventFitNotice';
import { WeekdaysField } from '../programs/schedule/WeekdaysField';
import type { ActivePlan } from '../programs/selectors';

export function ScheduleSheet({ plan, onClose }: { plan: ActivePlan; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { startDate, trainingWeekdays, eventDate } = plan.enrollment;
  const { control, handleSubmit, formState } = useForm<ScheduleChoices>({
    resolver: zodResolver(createScheduleChoicesSchema(plan.program)),
    mode: 'onChange',
    defaultValues: { startDate, trainingWeekdays, eventDate },
  });
  const weekdaysField = useField(control, 'trainingWeekdays');
  const eventDateField = useField(control, 'eventDate');
  const schedule = previewSchedule(plan.inputs, {
    startDate,
    trainingWeekdays: weekdaysField.value,
    eventDate: eventDateField.value,
  });

  async function saveChoices(choices: ScheduleChoices) {
    await dispatch(saveEnrollment(changeSchedule(plan.inputs, choices)));
    onClose();
  }

  function browsePrograms() {
    onClose();
    router.setParams({ section: 'programs' });
  }

  return (
    <RecordSheet
      title="Days and event date"
      isDirty={formState.isDirty}
      onSave={handleSubmit(saveChoices)}
      onClose={onClose}
    >
      <WeekdaysField {...weekdaysField} program={plan.program} />
      <EventDateField {...eventDateField} schedule={schedule} />
      <EventFitNotice
        schedule={schedule}
        onMoveEvent={eventDateField.onChange}
        onBrowsePrograms={browsePrograms}
      />
    </RecordSheet>
  );
}
