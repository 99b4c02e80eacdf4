import { zodResolver } from '@hookform/resolvers/zod';
import { listPercentageLiftIds, type Program } from '@muster/core/catalogue/program';
import { suggestWeekdays } from '@muster/core/catalogue/recommendation';
import { findAlignedStartDate, previewNewSchedule } from '@muster/core/training/plan-changes';
import { router } from 'expo-router';
import { useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { goBack } from '../../../components/navigation';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Screen } from '../../../components/ui/Screen';
import { useAsyncAction } from '../../../hooks/use-async-action';
import { useField } from '../../../hooks/use-field';
import { useLeaveGuard } from '../../../hooks/use-leave-guard';
import { selectToday } from '../../../store/app-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../sync/selectors';
import { selectCurrentMaxes } from '../../maxes/selectors';
import { ProgramRoute } from '../ProgramRoute';
import { EventDateField } from '../schedule/EventDateField';
import { EventFitNotice } from '../schedule/EventFitNotice';
import { DaysStep } from './DaysStep';
import { MaxesStep } from './MaxesStep';
import { ReviewStep } from './ReviewStep';
import { completeSetup, createSetupSchema, type SetupValues } from './setup-form';

const STEPS = [
  { name: 'maxes', title: 'Your maxes', fields: ['maxesKg'] },
  { name: 'days', title: 'Your days', fields: ['trainingWeekdays', 'startDate'] },
  { name: 'event', title: 'Your event', fields: ['eventDate'] },
  { name: 'review', title: 'Review', fields: [] },
] as const;

function useSetupForm(program: Program, liftIds: readonly string[]) {
  const today = useAppSelector(selectToday);
  const { daysPerWeek } = useAppSelector(selectUser);
  const maxes = useAppSelector(selectCurrentMaxes);
  const trainingWeekdays = suggestWeekdays(program, daysPerWeek ?? program.daysPerWeek);
  // An aligned start puts each week's long day on the last training day of the calendar week.
  const isAligned =
    program.goalEvent !== undefined && trainingWeekdays.length === program.daysPerWeek;
  return useForm<SetupValues>({
    resolver: zodResolver(createSetupSchema(program)),
    mode: 'onChange',
    defaultValues: {
      maxesKg: Object.fromEntries(liftIds.map((id) => [id, maxes.get(id)?.valueKg ?? null])),
      trainingWeekdays,
      startDate: isAligned ? findAlignedStartDate(today, trainingWeekdays) : today,
      eventDate: null,
    },
  });
}

function SetupFlow({ program }: { program: Program }) {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const [stepIndex, setStepIndex] = useState(0);
  const liftIds = listPercentageLiftIds(program);
  const { control, trigger, getValues } = useSetupForm(program, liftIds);

  const eventDate = useField(control, 'eventDate');
  const [trainingWeekdays, startDate] = useWatch({
    control,
    name: ['trainingWeekdays', 'startDate'],
  });
  const choices = { trainingWeekdays, startDate, eventDate: eventDate.value };
  const schedule = previewNewSchedule(program, choices, today);

  const steps = STEPS.filter(({ name }) => name !== 'maxes' || liftIds.length > 0);
  const step = steps[stepIndex] ?? STEPS[0];
  const isReview = step.name === 'review';

  const advance = useAsyncAction(async () => {
    if (isReview) {
      await dispatch(completeSetup(program, getValues()));
      router.dismissTo('/train?section=plan');
    } else if (await trigger(step.fields)) {
      setStepIndex(stepIndex + 1);
    }
  });

  // The guard is off while `advance` leaves for the plan.
  const { isDirty } = useFormState({ control });
  const { leaveDialog } = useLeaveGuard(isDirty && !advance.isPending);

  return (
    <Screen
      key={step.name}
      eyebrow={`${program.title} · ${stepIndex + 1} of ${steps.length}`}
      title={step.title}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : goBack}
      footer={
        <Button
          variant="primary"
          label={isReview ? 'Start program' : 'Continue'}
          onPress={advance.run}
        />
      }
    >
      <ProgressBar fraction={(stepIndex + 1) / steps.length} color="accent" />
      {step.name === 'maxes' ? <MaxesStep control={control} movementIds={liftIds} /> : null}
      {step.name === 'days' ? <DaysStep control={control} program={program} /> : null}
      {step.name === 'event' ? (
        <Card>
          <EventDateField {...eventDate} schedule={schedule} />
        </Card>
      ) : null}
      {isReview && schedule ? (
        <ReviewStep schedule={schedule} trainingWeekdays={trainingWeekdays} />
      ) : null}
      {isReview || step.name === 'event' ? (
        <EventFitNotice
          schedule={schedule}
          onMoveEvent={eventDate.onChange}
          onBrowsePrograms={() => router.dismissTo('/train?section=programs')}
        />
      ) : null}
      <Notice tone="red" message={advance.errorMessage} />
      {leaveDialog}
    </Screen>
  );
}

export function SetupScreen() {
  return <ProgramRoute>{(program) => <SetupFlow program={program} />}</ProgramRoute>;
}
