import { formatDraftProgress } from '@muster/core/player/exercise-format';
import { formatClock } from '@muster/core/units/format';
import { useAppSelector } from '../../store/hooks';
import { useElapsedSec } from './clocks/use-clock';
import { selectOpenDraft } from './selectors';

/** The string "18:42 · 2 of 12 sets". Render it inside a `Text`. */
export function WorkoutStatus() {
  const startedAt = useAppSelector((state) => selectOpenDraft(state).snapshot.startedAt);
  const progress = useAppSelector((state) => formatDraftProgress(selectOpenDraft(state)));
  const elapsedSec = useElapsedSec(Date.parse(startedAt));
  return `${formatClock(elapsedSec)} · ${progress}`;
}
