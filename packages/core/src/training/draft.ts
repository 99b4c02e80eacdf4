import { z } from 'zod';
import { uuidSchema } from '../lib/schemas';

/** The open workout. It is stored with the write queue, so that Finish is one atomic write. */
export const workoutDraftSchema = z.object({
  /** Made at Start, so that a repeated Finish cannot create a second log. */
  logId: uuidSchema,
});
export type WorkoutDraft = z.infer<typeof workoutDraftSchema>;
