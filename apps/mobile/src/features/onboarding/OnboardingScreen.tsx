import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema, type Profile } from '@muster/core/accounts/user';
import { rankPrograms, suggestWeekdays } from '@muster/core/catalogue/recommendation';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { ActionButton } from '../../components/ui/ActionButton';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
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
import { useBackKey } from './use-back-key';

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
  const { control, trigger, getValues, subscribe, formState } = useForm<Profile>({
    resolver: zodResolver(profileSchema),
    defaultValues: { units, displayName },
  });

  const [goal, daysPerWeek] = useWatch({ control, name: ['goal', 'daysPerWeek'] });
  const programs = rankPrograms(useAppSelector(selectProgramSummaries), { goal, daysPerWeek });
  const program = programs.find(({ id }) => id === chosenProgramId) ?? programs[0];
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const hasErrors = step.fields.some((name) => name in formState.errors);
  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useBackKey(showPreviousStep);

  // The form revalidates an edited field only after a submission, and a step is not one.
  useEffect(() => {
    if (!hasErrors) return undefined;
    return subscribe({ formState: { values: true }, callback: () => void trigger(step.fields) });
  }, [hasErrors, step, subscribe, trigger]);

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
      onBack={showPreviousStep}
      action={
        stepIndex === 0 ? (
          <Button variant="plain" label="Sign out" onPress={() => void endSession('signed_out')} />
        ) : null
      }
      footer={
        <>
          {hasErrors ? (
            <Text variant="small" color="redText" align="center">
              Check the fields marked in red.
            </Text>
          ) : null}
          <ActionButton
            variant="primary"
            label={isLastStep ? 'Go to Today' : 'Continue'}
            action={advance}
          />
        </>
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
    </Screen>
  );
}
