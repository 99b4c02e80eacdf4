import { summarizeTraining } from '@muster/core/progress/training-totals';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { screenContentStyle } from '../../../components/ui/Screen';
import { selectToday } from '../../../store/app-slice';
import { useAppSelector } from '../../../store/hooks';
import { selectLogs } from '../../../sync/selectors';
import { selectReadinessInputs } from '../../readiness/selectors';
import { EnduranceCard } from './EnduranceCard';
import { LoadStatusCard } from './LoadStatusCard';
import { WeeklyLoadCard } from './WeeklyLoadCard';
import { WorkoutCountsCard } from './WorkoutCountsCard';

export function WorkloadSection({ weekCount }: { weekCount: number }) {
  const today = useAppSelector(selectToday);
  const logs = useAppSelector(selectLogs);
  const { firstLogDate } = useAppSelector(selectReadinessInputs);
  const { weeks, totals } = summarizeTraining(logs, today, weekCount);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={screenContentStyle}>
      {firstLogDate === null ? (
        <EmptyState
          icon="stats-chart-outline"
          title="No workouts yet"
          message="Finish a workout, and your load, time, distance and climb add up here week by week."
        >
          <Button variant="primary" label="Go to Today" onPress={() => router.navigate('/')} />
        </EmptyState>
      ) : (
        <>
          <LoadStatusCard />
          <WeeklyLoadCard weeks={weeks} firstLogDate={firstLogDate} />
          <EnduranceCard weeks={weeks} totals={totals} />
          <WorkoutCountsCard weeks={weeks} totals={totals} />
        </>
      )}
    </ScrollView>
  );
}
