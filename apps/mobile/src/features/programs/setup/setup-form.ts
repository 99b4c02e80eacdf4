import type { Program } from '@muster/core/catalogue/program';
import { createScheduleChoicesSchema } from '@muster/core/training/enrollment';
import { maxSchema } from '@muster/core/training/max';
import { z } from 'zod';
import type { SaveThunk } from '../../../sync/writes';
import { saveMax } from '../../maxes/max-actions';
import { selectCurrentMaxes } from '../../maxes/selectors';
import { programStored } from '../catalogue-slice';
import { startProgram } from '../enrollment-actions';

export function createSetupSchema(program: Program) {
  return createScheduleChoicesSchema(program).extend({
    /** By movement id. Null leaves that lift's loads to be chosen in the workout. */
    maxesKg: z.record(z.string(), maxSchema.shape.valueKg.nullable()),
  });
}
export type SetupValues = z.infer<ReturnType<typeof createSetupSchema>>;

/** Stores the program on the phone, saves the maxes that changed, and starts it. */
export function completeSetup(program: Program, { maxesKg, ...choices }: SetupValues): SaveThunk {
  return async (dispatch, getState) => {
    dispatch(programStored(program));
    const currentMaxes = selectCurrentMaxes(getState());
    for (const [movementId, valueKg] of Object.entries(maxesKg)) {
      if (valueKg === null || valueKg === currentMaxes.get(movementId)?.valueKg) continue;
      await dispatch(saveMax({ movementId, valueKg, kind: 'estimated' }));
    }
    return dispatch(startProgram({ programId: program.id, ...choices }));
  };
}
