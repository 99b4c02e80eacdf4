import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { defineSlice } from '../../../store/slice-definition';

const soundStateSchema = z.object({ isSoundOn: z.boolean() });

declare module '../../../store/types' {
  interface RootState {
    clockSound: z.infer<typeof soundStateSchema>;
  }
}

const soundSlice = createSlice({
  name: 'clockSound',
  initialState: { isSoundOn: true },
  reducers: {
    soundToggled: (_state, { payload }: PayloadAction<boolean>) => ({ isSoundOn: payload }),
  },
  selectors: { selectIsSoundOn: (state) => state.isSoundOn },
});

export const { soundToggled } = soundSlice.actions;
export const { selectIsSoundOn } = soundSlice.selectors;
export const soundSliceDefinition = defineSlice(soundSlice, {
  retention: 'session',
  schema: soundStateSchema,
});
