import { listReplacements, skipExercise, swapExercise } from '@muster/core/player/draft-exercises';
import { canRemoveSet, removeSet } from '@muster/core/player/draft-sets';
import type { Exercise } from '@muster/core/training/draft';
import { useState } from 'react';
import { IconButton } from '../../../components/ui/IconButton';
import { ListRow } from '../../../components/ui/ListRow';
import { Sheet } from '../../../components/ui/Sheet';
import { useAppSelector } from '../../../store/hooks';
import { selectAthleteContext } from '../../daily-workout/selectors';
import { selectMovements } from '../../programs/catalogue-slice';
import type { DraftChange } from '../draft-actions';
import { useUpdateDraft } from '../use-update-draft';
import { MovementPicker } from './MovementPicker';

function MenuSheet({ exercise, onClose }: { exercise: Exercise; onClose: () => void }) {
  const updateDraft = useUpdateDraft();
  const athlete = useAppSelector(selectAthleteContext);
  const movements = useAppSelector(selectMovements);
  const [isSwapping, setIsSwapping] = useState(false);
  const { id, step, sets } = exercise;

  function applyChange(change: DraftChange) {
    updateDraft(change);
    onClose();
  }

  if (isSwapping) {
    return (
      <Sheet title={`Swap ${step.movementName}`} onClose={onClose}>
        <MovementPicker
          movements={listReplacements(step, movements)}
          onPick={(movement) => applyChange((draft) => swapExercise(draft, id, movement, athlete))}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={step.movementName} onClose={onClose}>
      <ListRow
        icon="swap-horizontal"
        title="Swap movement"
        subtitle="Do what is left with another one."
        onPress={() => setIsSwapping(true)}
      />
      {canRemoveSet(sets) ? (
        <ListRow
          icon="remove"
          title="Remove a set"
          subtitle="Takes off the last unticked set."
          onPress={() => applyChange((draft) => removeSet(draft, id))}
        />
      ) : null}
      <ListRow
        icon="play-skip-forward-outline"
        title="Skip movement"
        subtitle="Tap it later to come back to it."
        onPress={() => applyChange((draft) => skipExercise(draft, id))}
      />
    </Sheet>
  );
}

export function ExerciseMenu({ exercise }: { exercise: Exercise }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        label={`${exercise.step.movementName} options`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <MenuSheet exercise={exercise} onClose={() => setIsOpen(false)} /> : null}
    </>
  );
}
