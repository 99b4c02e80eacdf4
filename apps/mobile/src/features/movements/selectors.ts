import { createSelector } from '@reduxjs/toolkit';
import { selectStoredPrograms } from '../programs/catalogue-slice';
import { selectActiveEnrollment, selectMovementsById } from '../programs/selectors';

/** In order of first use. Null without an active enrollment or until its program is stored. */
export const selectActiveProgramVideoUrls = createSelector(
  [selectActiveEnrollment, selectStoredPrograms, selectMovementsById],
  (enrollment, programs, movementsById) => {
    const program = programs.find(({ id }) => id === enrollment?.programId);
    if (!program) return null;
    const videoUrls = [...program.workouts, program.recoveryWorkout]
      .flatMap((workout) => workout.blocks)
      .flatMap((block) => block.steps)
      .flatMap((step) => movementsById.get(step.movementId)?.videoUrl ?? []);
    return [...new Set(videoUrls)];
  },
);
