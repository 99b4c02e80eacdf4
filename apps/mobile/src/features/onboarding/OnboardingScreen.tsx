import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema, type Profile } from '@muster/core/accounts/user';
import { rankPrograms, suggestWeekdays } from '@muster/core/catalogue/recommendation';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useServices } from '../../session/context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../sync/selectors';
import { saveProfile } from '../../sync/writes';
import { BodyFields, GoalFields } from '../account/ProfileFields';
import { SourceList } from '../devices/SourceList';
import { selectProgramSummaries } from '../programs/catalogue-slice';
import { startProgram } from '../programs/enrollment-actions';
import { ProgramStep } from './ProgramStep';

const STEPS = [
  {
    name: 'body',
    title: 'About you',
    fields: ['units', 'displayName', 'sex', 'birthYear', 'heightCm', 'weightKg'],
  },
  { name: 'goal', title: 'Your training', fields: ['goal', 'daysPerWeek'] },
  { name: 'program', title: 'Pick a program', fields: [] },
  { name: 'wearable', title: 'Add a wearable', fields: [] },
] as const;

export function OnboardingScreen() {
  const dispatch = useAppDispatch();
  const { endSession } = useServices();
  const { units, displayName } = useAppSelector(selectUser);
  const [stepIndex, setStepIndex] = useState(0);
  const [chosenProgramId, setChosenProgramId] = useState<string>();
  const { control, trigger, getValues } = useForm<Profile>({
    resolver: zodResolver(profileSchema),
    defaultValues: { units, displayName },
  });

  const [goal, daysPerWeek] = useWatch({ control, name: ['goal', 'daysPerWeek'] });
  const programs = rankPrograms(useAppSelector(selectProgramSummaries), { goal, daysPerWeek });
  const program = programs.find(({ id }) => id === chosenProgramId) ?? programs[0];
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  async function finishOnboarding() {
    if (program) {
      const trainingWeekdays = suggestWeekdays(program, daysPerWeek);
      await dispatch(startProgram({ programId: program.id, trainingWeekdays, eventDate: null }));
    }
    // Saved last, because a complete profile is what ends onboarding.
    await dispatch(saveProfile(getValues()));
  }

  const advance = useAsyncAction(async () => {
    if (isLastStep) await finishOnboarding();
    else if (await trigger(step.fields)) setStepIndex(stepIndex + 1);
  });

  return (
    <Screen
      key={step.name}
      eyebrow={`Step ${stepIndex + 1} of ${STEPS.length}`}
      title={step.title}
      onBack={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
      action={
        stepIndex === 0 ? (
          <Button variant="plain" label="Sign out" onPress={() => void endSession('signed_out')} />
        ) : null
      }
      footer={
        <Button
          variant="primary"
          label={isLastStep ? 'Go to Today' : 'Continue'}
          onPress={advance.run}
        />
      }
    >
      <ProgressBar fraction={(stepIndex + 1) / STEPS.length} color="accent" />
      {step.name === 'body' ? (
        <Card gap="lg">
          <BodyFields control={control} />
        </Card>
      ) : null}
      {step.name === 'goal' ? (
        <Card gap="lg">
          <GoalFields control={control} />
        </Card>
      ) : null}
      {step.name === 'program' ? (
        <ProgramStep programs={programs} selectedId={program?.id} onSelect={setChosenProgramId} />
      ) : null}
      {step.name === 'wearable' ? (
        <>
          <Text color="muted">
            This is optional. Without one, you can enter your sleep and pulse each morning, or
            import a file.
          </Text>
          <SourceList />
        </>
      ) : null}
      <Notice tone="red" message={advance.errorMessage} />
    </Screen>
  );
}
