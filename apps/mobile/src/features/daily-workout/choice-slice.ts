import { adjustmentSchema } from '@muster/core/training/adjustment';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { defineSlice } from '../../store/slice-definition';

/** The athlete's override of the suggested adjustment. It applies to one workout on one date. */
const choiceSchema = z.object({
  date: z.string(),
  workoutId: z.string(),
  adjustment: adjustmentSchema,
});
const choiceStateSchema = z.object({ choice: choiceSchema.nullable() });
type ChoiceState = z.infer<typeof choiceStateSchema>;

declare module '../../store/types' {
  interface RootState {
    adjustmentChoice: ChoiceState;
  }
}

const initialState: ChoiceState = { choice: null };

const choiceSlice = createSlice({
  name: 'adjustmentChoice',
  initialState,
  reducers: {
    adjustmentChosen(state, { payload }: PayloadAction<z.infer<typeof choiceSchema>>) {
      state.choice = payload;
    },
  },
  selectors: { selectAdjustmentChoice: (state) => state.choice },
});

export const { adjustmentChosen } = choiceSlice.actions;
export const { selectAdjustmentChoice } = choiceSlice.selectors;
export const choiceSliceDefinition = defineSlice(choiceSlice, {
  retention: 'session',
  schema: choiceStateSchema,
});
