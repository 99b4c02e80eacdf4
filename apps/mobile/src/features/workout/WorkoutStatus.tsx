import { formatCount } from '@muster/core/lib/text';
import { formatClock } from '@muster/core/units/format';
import { useAppSelector } from '../../store/hooks';
import { useElapsedSec } from './clocks/use-clock';
import { selectCompletedSetCount, selectOpenDraft, selectPendingSetCount } from './selectors';

/** The string "18:42 · 2 of 12 sets". Render it inside a `Text`. */
export function WorkoutStatus() {
  const startedAt = useAppSelector((state) => selectOpenDraft(state).snapshot.startedAt);
  const completedCount = useAppSelector(selectCompletedSetCount);
  const totalCount = completedCount + useAppSelector(selectPendingSetCount);
  const elapsedSec = useElapsedSec(Date.parse(startedAt));
  return `${formatClock(elapsedSec)} · ${completedCount} of ${formatCount(totalCount, 'set')}`;
}
