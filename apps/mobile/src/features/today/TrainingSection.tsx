import { router } from 'expo-router';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { selectToday } from '../../store/app-slice';
import { useAppSelector } from '../../store/hooks';
import { selectLogs } from '../../sync/selectors';
import { selectDailyWorkout } from '../daily-workout/selectors';
import { LogRow } from '../history/LogRow';
import { MissingDownloadState } from '../programs/MissingDownloadState';
import { selectActiveEnrollment, selectActivePlan, selectEnrollments } from '../programs/selectors';
import { StepBackOffer } from '../programs/StepBackOffer';
import { PlanEventNotice } from '../train/PlanEventNotice';
import { WorkoutCard } from './WorkoutCard';

function NoWorkoutCard() {
  const plan = useAppSelector(selectActivePlan);
  const enrollment = useAppSelector(selectActiveEnrollment);
  const hasPausedProgram = useAppSelector(selectEnrollments).some(
    ({ status }) => status === 'paused',
  );
  const openPlan = () => router.navigate('/train?section=plan');

  if (plan) {
    return (
      <EmptyState
        icon="trophy-outline"
        title={`${plan.program.title} is complete`}
        message="See how far you came, and choose what is next."
      >
        <Button variant="primary" label="See your results" onPress={openPlan} />
      </EmptyState>
    );
  }
  if (enrollment) return <MissingDownloadState subject="your plan" />;
  if (hasPausedProgram) {
    return (
      <EmptyState
        icon="pause-circle-outline"
        title="Your program is paused"
        message="Resume it when you are ready, or start another."
      >
        <Button variant="primary" label="Open your plan" onPress={openPlan} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="barbell-outline"
      title="Nothing planned"
      message="Follow a program, and Muster fits each workout to your readiness."
    >
      <Button
        variant="primary"
        label="Choose a program"
        onPress={() => router.navigate('/train?section=programs')}
      />
    </EmptyState>
  );
}

function UnreachableEventNotice() {
  const plan = useAppSelector(selectActivePlan);
  if (!plan) return null;
  const status = plan.schedule.eventFit?.status;
  return status === 'too_soon' || status === 'passed' ? <PlanEventNotice plan={plan} /> : null;
}

export function TrainingSection() {
  const today = useAppSelector(selectToday);
  const todayLogs = useAppSelector(selectLogs).filter((log) => log.date === today);
  const daily = useAppSelector(selectDailyWorkout);
  const isRestDay = daily !== null && !daily.isDueToday && todayLogs.length === 0;

  return (
    <>
      {todayLogs.length > 0 ? (
        <Card label="Done today" gap="sm">
          {todayLogs.map((log) => (
            <LogRow key={log.id} log={log} />
          ))}
        </Card>
      ) : null}
      {isRestDay ? (
        <Card>
          <ListRow
            icon="moon-outline"
            title="Rest day"
            subtitle="Nothing is planned. Eat well and get to bed on time."
          />
        </Card>
      ) : null}
      <StepBackOffer />
      {daily ? <WorkoutCard daily={daily} /> : <NoWorkoutCard />}
      <UnreachableEventNotice />
    </>
  );
}
