import { hasPendingSets, isSetCompleted } from '@muster/core/player/draft-queries';
import { addSets } from '@muster/core/player/draft-sets';
import { formatPlatesPerSide } from '@muster/core/player/plates';
import type { Exercise } from '@muster/core/training/draft';
import { Column } from '../../../components/ui/Column';
import { Row } from '../../../components/ui/Row';
import { Text } from '../../../components/ui/Text';
import { TextButton } from '../../../components/ui/TextButton';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { useUpdateDraft } from '../use-update-draft';
import { ExerciseMenu } from './ExerciseMenu';
import { useExerciseClock } from './use-exercise-clock';

function Plates({ loadKg }: { loadKg: number }) {
  const units = useAppSelector(selectUnits);
  return (
    <Text variant="small" color="muted">
      {formatPlatesPerSide(loadKg, units)}
    </Text>
  );
}

export function SetTableFooter({ exercise }: { exercise: Exercise }) {
  const { id, step, sets } = exercise;
  const updateDraft = useUpdateDraft();
  const clockAction = useExerciseClock(id);
  const isPending = hasPendingSets(exercise);
  const nextLoadKg = sets.find((set) => !isSetCompleted(set))?.values.loadKg;

  return (
    <Row gap="xs">
      <Column fill align="flex-start">
        {step.movementKind === 'barbell' && nextLoadKg ? <Plates loadKg={nextLoadKg} /> : null}
        {step.durationSec !== undefined && isPending ? <TextButton {...clockAction} /> : null}
      </Column>
      <TextButton
        label="+ Add set"
        accessibilityLabel={`Add set of ${step.movementName}`}
        onPress={() => updateDraft((draft) => addSets(draft, id, 1))}
      />
      {isPending ? <ExerciseMenu exercise={exercise} /> : null}
    </Row>
  );
}
