import { findExercise } from '@muster/core/player/draft-queries';
import { formatExerciseSummary, formatExerciseTitle } from '@muster/core/player/exercise-format';
import { stopTimer } from '@muster/core/player/stop-timer';
import { Card } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../sync/selectors';
import { selectOpenDraft } from '../selectors';

/** The exercise that follows a clock which ended at `endMs`. */
export function UpNextCard({ endMs }: { endMs: number }) {
  const units = useAppSelector(selectUnits);
  const stopped = stopTimer(useAppSelector(selectOpenDraft), endMs);
  const exercise = findExercise(stopped, stopped.activeExerciseId);
  if (!exercise) return null;

  return (
    <Card label="Up next" gap="xs">
      <ListRow
        title={formatExerciseTitle(exercise.step)}
        subtitle={formatExerciseSummary(exercise, units)}
      />
    </Card>
  );
}
