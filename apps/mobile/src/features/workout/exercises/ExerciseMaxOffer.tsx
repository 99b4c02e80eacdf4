import { indexExerciseEstimates } from '@muster/core/player/max-estimate';
import type { Exercise } from '@muster/core/training/draft';
import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/types';
import { selectUnits } from '../../../sync/selectors';
import { selectMovementsById } from '../../programs/selectors';
import { MaxOffer } from '../MaxOffer';
import { selectOpenDraft } from '../selectors';

const selectEstimates = createSelector(
  [(state: RootState) => selectOpenDraft(state).exercises, selectUnits],
  indexExerciseEstimates,
);

function selectEstimate(state: RootState, { id, step }: Exercise) {
  if (!selectMovementsById(state).get(step.movementId)?.isMaxTracked) return undefined;
  return selectEstimates(state).get(id);
}

export function ExerciseMaxOffer({ exercise }: { exercise: Exercise }) {
  const date = useAppSelector((state) => selectOpenDraft(state).snapshot.date);
  const estimate = useAppSelector((state) => selectEstimate(state, exercise), shallowEqual);
  if (!estimate) return null;

  const { movementId, movementName } = exercise.step;
  return (
    <MaxOffer
      movementId={movementId}
      movementName={movementName}
      estimate={estimate}
      workoutDate={date}
    />
  );
}
