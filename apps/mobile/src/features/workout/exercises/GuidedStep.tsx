import { describeClimbSubstitute } from '@muster/core/catalogue/climb-substitute';
import { formatSet } from '@muster/core/history/log-format';
import { isSetCompleted } from '@muster/core/player/draft-queries';
import type { DraftSet, Exercise } from '@muster/core/training/draft';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../components/theme';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { Divider } from '../../../components/ui/Divider';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { EnduranceFields } from '../../history/sets/EnduranceFields';
import { selectPreviousSets } from '../selectors';
import { ExerciseMenu } from './ExerciseMenu';
import type { ExerciseBodyProps } from './SetTable';
import { StepTargets } from './StepTargets';
import { TickButton } from './TickButton';
import { useDraftSet } from './use-draft-set';
import { useExerciseClock } from './use-exercise-clock';

function Briefing({ step }: Pick<Exercise, 'step'>) {
  const units = useAppSelector(selectUnits);
  const previousSet = useAppSelector((state) => selectPreviousSets(state, step.movementId)?.[0]);
  if (step.kind === 'sets') return null;

  return (
    <>
      <StepTargets step={step} />
      {step.gainM === undefined ? null : (
        <Text variant="small" color="muted">
          {describeClimbSubstitute(step.gainM, units)}
        </Text>
      )}
      {previousSet ? (
        <Text variant="small" color="muted">{`Last time: ${formatSet(previousSet, units)}`}</Text>
      ) : null}
    </>
  );
}

function GuidedSet({
  exercise,
  set,
  isMain,
}: {
  exercise: Exercise;
  set: DraftSet;
  isMain: boolean;
}) {
  const { id: exerciseId, step } = exercise;
  const { values, editValue, tickSet, untickSet } = useDraftSet({ exerciseId, setIndex: 0 }, set);
  const clockAction = useExerciseClock(exerciseId);
  const isCompleted = isSetCompleted(set);

  return (
    <Column gap="md" style={styles.body}>
      {isMain ? (
        <>
          <Briefing step={step} />
          <Divider />
          <EnduranceFields
            hasTimeField
            label={step.movementName}
            values={values}
            onEdit={editValue}
          />
        </>
      ) : null}
      <Row>
        {isCompleted ? (
          <Button fill label="Continue" onPress={tickSet} />
        ) : (
          <>
            <ExerciseMenu exercise={exercise} />
            <Button fill icon="timer-outline" {...clockAction} />
          </>
        )}
        <TickButton
          label={`${step.movementName} done`}
          status={isCompleted ? 'completed' : 'next'}
          onTick={tickSet}
          onUntick={untickSet}
        />
      </Row>
    </Column>
  );
}

/** A run, ruck or climb: its targets, its result and its clock. */
export function GuidedStep({ exercise, isMain }: ExerciseBodyProps) {
  const [set] = exercise.sets;
  return set ? (
    <GuidedSet key={exercise.step.movementId} exercise={exercise} set={set} isMain={isMain} />
  ) : null;
}

const styles = StyleSheet.create({ body: { paddingVertical: spacing.xs } });
