import { formatCount, joinDetails } from '@muster/core/lib/text';
import { getCurrentWeek } from '@muster/core/training/schedule';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { screenContentStyle } from '../../components/ui/Screen';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { finishProgram } from '../programs/enrollment-actions';
import { MissingDownloadState } from '../programs/MissingDownloadState';
import {
  selectActiveEnrollment,
  selectActivePlan,
  selectEnrollments,
  type ActivePlan,
} from '../programs/selectors';
import { StepBackOffer } from '../programs/StepBackOffer';
import { WeeklyVolumeCard } from '../programs/WeeklyVolumeCard';
import { CalendarWeekCard } from './CalendarWeekCard';
import { FinishedProgramsCard } from './FinishedProgramsCard';
import { GoalCard } from './GoalCard';
import { LongDayOffer } from './LongDayOffer';
import { PausedProgramCard } from './PausedProgramCard';
import { PlanEventNotice } from './PlanEventNotice';
import { ProgramResults } from './ProgramResults';
import { selectCalendarWeeks } from './selectors';

function CurrentPlan({ plan, currentWeek }: { plan: ActivePlan; currentWeek: number }) {
  const weeks = useAppSelector(selectCalendarWeeks);
  const { upcoming, dropped, eventFit } = plan.schedule;
  // A second week is shown once the first has nothing left to do.
  const visibleWeeks = weeks.slice(0, weeks[0]?.upcoming.length === 0 ? 2 : 1);

  return (
    <>
      <StepBackOffer />
      {eventFit?.status === 'fits' ? null : <PlanEventNotice plan={plan} />}
      <GoalCard plan={plan} />
      <WeeklyVolumeCard program={plan.program} highlightedWeek={currentWeek} />
      {visibleWeeks.map((week) => (
        <CalendarWeekCard key={week.weekStart} week={week} />
      ))}
      <LongDayOffer plan={plan} />
      <Card>
        <ListRow
          icon="calendar-outline"
          title="Weeks ahead"
          subtitle={joinDetails(
            `${formatCount(upcoming.length, 'workout')} to go`,
            dropped.length > 0 && `${dropped.length} left out to reach your event`,
          )}
          onPress={() => router.push('/weeks-ahead')}
        />
      </Card>
    </>
  );
}

function ActiveProgram() {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectActivePlan);
  if (!plan) return <MissingDownloadState subject="your plan" />;

  const currentWeek = getCurrentWeek(plan.schedule);
  if (currentWeek !== undefined) return <CurrentPlan plan={plan} currentWeek={currentWeek} />;
  return (
    <ProgramResults program={plan.program} enrollment={plan.enrollment}>
      <Button
        variant="primary"
        label="Finish program"
        onPress={() => void dispatch(finishProgram(plan.enrollment))}
      />
    </ProgramResults>
  );
}

export function PlanSection() {
  const hasActiveProgram = useAppSelector(selectActiveEnrollment) !== undefined;
  const paused = useAppSelector(selectEnrollments).filter(({ status }) => status === 'paused');

  return (
    <ScrollView contentContainerStyle={screenContentStyle}>
      {hasActiveProgram ? <ActiveProgram /> : null}
      {paused.map((enrollment) => (
        <PausedProgramCard key={enrollment.id} enrollment={enrollment} />
      ))}
      {hasActiveProgram ? null : (
        <EmptyState
          icon="barbell-outline"
          title="No program running"
          message="Start one, and your week will be laid out here."
        >
          <Button
            variant="primary"
            label="Browse programs"
            onPress={() => router.setParams({ section: 'programs' })}
          />
        </EmptyState>
      )}
      <FinishedProgramsCard />
    </ScrollView>
  );
}
