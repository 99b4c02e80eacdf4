import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { defineSlice } from '../../store/slice-definition';

/** Stored on the phone only, because the permission and the scheduled notices belong to it. */
const preferencesSchema = z.object({
  morningReminder: z.boolean(),
  reminderTime: z.object({ hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) }),
  clockEnds: z.boolean(),
  newMessages: z.boolean(),
});
export type NotificationPreferences = z.infer<typeof preferencesSchema>;

declare module '../../store/types' {
  interface RootState {
    notifications: NotificationPreferences;
  }
}

const initialState: NotificationPreferences = {
  morningReminder: false,
  reminderTime: { hour: 6, minute: 30 },
  clockEnds: true,
  newMessages: true,
};

const notificationSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationPreferencesChanged: (
      state,
      { payload }: PayloadAction<Partial<NotificationPreferences>>,
    ) => ({ ...state, ...payload }),
  },
  selectors: { selectNotificationPreferences: (state) => state },
});

export const { notificationPreferencesChanged } = notificationSlice.actions;
export const { selectNotificationPreferences } = notificationSlice.selectors;
export const notificationSliceDefinition = defineSlice(notificationSlice, {
  retention: 'session',
  schema: preferencesSchema,
});
