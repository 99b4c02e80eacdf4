import { router } from 'expo-router';
import { useAppDispatch } from '../../store/hooks';
import { saveEnrollment } from '../programs/enrollment-actions';
import { EventFitNotice } from '../programs/schedule/EventFitNotice';
import type { ActivePlan } from '../programs/selectors';

export function PlanEventNotice({ plan: { enrollment, schedule } }: { plan: ActivePlan }) {
  const dispatch = useAppDispatch();
  return (
    <EventFitNotice
      schedule={schedule}
      onMoveEvent={(eventDate) => void dispatch(saveEnrollment({ ...enrollment, eventDate }))}
      onBrowsePrograms={() => router.navigate('/train?section=programs')}
    />
  );
}
