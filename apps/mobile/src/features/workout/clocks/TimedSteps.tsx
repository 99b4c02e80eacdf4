import { formatSet } from '@muster/core/history/log-format';
import { isSetCompleted } from '@muster/core/player/draft-queries';
import { findTimedExercises } from '@muster/core/player/draft-timer';
import type { DraftSet, Exercise, Timer } from '@muster/core/training/draft';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { EnduranceFields } from '../../history/sets/EnduranceFields';
import { StepTargets } from '../exercises/StepTargets';
import { useDraftSet } from '../exercises/use-draft-set';
import { selectOpenDraft } from '../selectors';

function ResultCard({ exercise: { id, step }, set }: { exercise: Exercise; set: DraftSet }) {
  const { values, editValue } = useDraftSet({ exerciseId: id, setIndex: 0 }, set);
  return (
    <Card label="When you are done" accessory={step.movementName}>
      <EnduranceFields label={step.movementName} values={values} onEdit={editValue} />
      <Text variant="small" color="muted">
        Leave these blank to take them from your watch later, in History.
      </Text>
    </Card>
  );
}

function MovementLine({
  exercise: { step, sets },
  isCurrent,
}: {
  exercise: Exercise;
  isCurrent: boolean;
}) {
  const units = useAppSelector(selectUnits);
  const set = sets.find((candidate) => !isSetCompleted(candidate)) ?? sets.at(-1);
  const figures = formatSet(
    { ...set?.values, isEndurance: step.kind !== 'sets' },
    units,
    'max reps',
  );
  const color = isCurrent ? 'accent' : 'text';

  return (
    <Row accessible justify="space-between">
      <Text variant="bodyStrong" color={color}>
        {step.movementName}
      </Text>
      <Text color={color} align="right">
        {step.kind === 'sets' && step.isPerSide ? `${figures} a side` : figures}
      </Text>
    </Row>
  );
}

/** What to do while the clock runs: an endurance step's targets and result, or a block's movements. */
export function TimedSteps({ timer, periodIndex }: { timer: Timer; periodIndex: number }) {
  const draft = useAppSelector(selectOpenDraft);
  const { current, main, listed } = findTimedExercises(draft, timer, periodIndex);
  const mainSet = main?.sets[0];

  return (
    <>
      {current && current.step.kind !== 'sets' ? <StepTargets step={current.step} /> : null}
      <Notice message={current?.step.notes} />
      {main && mainSet ? <ResultCard key={main.id} exercise={main} set={mainSet} /> : null}
      {listed.length > 0 ? (
        <Card gap="sm">
          {listed.map((exercise) => (
            <MovementLine key={exercise.id} exercise={exercise} isCurrent={exercise === current} />
          ))}
        </Card>
      ) : null}
    </>
  );
}
