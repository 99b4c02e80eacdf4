import { formatClockResult } from '@muster/core/history/log-format';
import { uncapitalizeName } from '@muster/core/player/clock-format';
import { hasPendingSets, listBlockExercises } from '@muster/core/player/draft-queries';
import { startBlockTimer } from '@muster/core/player/draft-timer';
import { describeBlock } from '@muster/core/player/exercise-format';
import type { PrescribedBlock } from '@muster/core/training/prescription';
import { formatBlockClock } from '@muster/core/training/step-format';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Column';
import { Text } from '../../../components/ui/Text';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectOpenDraft } from '../selectors';
import { useUpdateDraft } from '../use-update-draft';

/** A guided exercise starts its own clock, from its card. */
function selectCanStartClock(state: RootState, blockIndex: number): boolean {
  const draft = selectOpenDraft(state);
  const pendingExercises = listBlockExercises(draft, blockIndex).filter(hasPendingSets);
  return (
    draft.timer?.blockIndex !== blockIndex && pendingExercises.some(({ isGuided }) => !isGuided)
  );
}

export function BlockHeading({
  block,
  blockIndex,
}: {
  block: PrescribedBlock;
  blockIndex: number;
}) {
  const updateDraft = useUpdateDraft();
  const canStartClock = useAppSelector((state) => selectCanStartClock(state, blockIndex));
  const result = useAppSelector((state) =>
    selectOpenDraft(state).clockResults.find((candidate) => candidate.blockIndex === blockIndex),
  );
  const description = result ? formatClockResult(result) : describeBlock(block);

  return (
    <Column gap="sm">
      <Column>
        <Text role="heading" variant="label" color="muted">
          {block.title}
        </Text>
        {description ? (
          <Text variant="small" color={result ? 'green' : 'muted'}>
            {description}
          </Text>
        ) : null}
      </Column>
      {block.clock && canStartClock ? (
        <Button
          icon="timer-outline"
          label={`Start ${uncapitalizeName(formatBlockClock(block.clock))}`}
          onPress={() => updateDraft((draft, nowMs) => startBlockTimer(draft, blockIndex, nowMs))}
        />
      ) : null}
    </Column>
  );
}
