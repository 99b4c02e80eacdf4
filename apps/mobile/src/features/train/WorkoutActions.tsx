import type { Enrollment } from '@muster/core/training/enrollment';
import {
  canMoveToToday,
  canSkipWorkout,
  moveToToday,
  skipWorkout,
} from '@muster/core/training/plan-changes';
import type { ScheduledWorkout } from '@muster/core/training/schedule';
import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { useSave } from '../../hooks/use-save';
import { useAppSelector } from '../../store/hooks';
import type { DailyWorkout } from '../daily-workout/selectors';
import { saveEnrollment } from '../programs/enrollment-actions';
import { selectActivePlan } from '../programs/selectors';
import { useOpenWorkout } from '../workout/use-open-workout';

interface WorkoutActionsProps {
  scheduled: ScheduledWorkout;
  /** Set when this workout is today's. */
  due: DailyWorkout | null;
  onDone: () => void;
}

export function WorkoutActions({ scheduled, due, onDone }: WorkoutActionsProps) {
  const saveWrite = useSave();
  const plan = useAppSelector(selectActivePlan);
  const openWorkout = useOpenWorkout();
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);
  if (!plan) return null;

  const { enrollment, schedule, inputs } = plan;
  const { id, title, isKey, isTest } = scheduled.workout;

  async function saveChange(changed: Enrollment, confirmation: string) {
    onDone();
    await saveWrite(saveEnrollment(changed), confirmation);
  }

  function handleStart(daily: DailyWorkout) {
    onDone();
    openWorkout(daily);
  }

  const handleMove = () =>
    void saveChange(moveToToday(inputs, id), `${title} is now today’s workout`);
  const handleSkip = () =>
    void saveChange(skipWorkout(enrollment, id), 'Skipped. You can restore it under Weeks ahead.');

  if (isConfirmingSkip) {
    return (
      <Notice
        tone="amber"
        message={
          isTest
            ? 'Without this test, your targets stay as they are.'
            : 'The next key workout builds on this one, and will be a bigger step without it.'
        }
      >
        <Row>
          <Button fill label="Skip anyway" onPress={handleSkip} />
          <Button fill label="Keep it" onPress={() => setIsConfirmingSkip(false)} />
        </Row>
      </Notice>
    );
  }

  return (
    <Row>
      {due ? (
        <Button
          fill
          variant="primary"
          icon="play"
          label="Start workout"
          onPress={() => handleStart(due)}
        />
      ) : null}
      {canMoveToToday(scheduled, schedule, inputs) ? (
        <Button fill variant="primary" label="Do this today" onPress={handleMove} />
      ) : null}
      {canSkipWorkout(id, inputs) ? (
        <Button
          label="Skip"
          onPress={isKey || isTest ? () => setIsConfirmingSkip(true) : handleSkip}
        />
      ) : null}
    </Row>
  );
}
