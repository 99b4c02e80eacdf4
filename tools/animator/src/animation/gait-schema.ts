import { z } from 'zod';

const shareSchema = z.number().gt(0).lt(1);

/** One cycle is two steps, and starts as the right foot lands. */
export const gaitSchema = z.strictObject({
  /** Distance covered in one cycle. */
  strideLength: z.number().positive(),
  /** Share of the cycle for which a foot is down. Below 0.5, the gait is a run. */
  stanceShare: shareSchema,
  landingX: z.number(),
  landingPitch: z.number(),
  toeOffPitch: z.number(),
  /** Knee bend that is added in the swing, and the share of the swing at which it peaks. */
  swingKneeBend: z.number().positive(),
  swingPeakShare: shareSchema,
  /** Offset of the hips at mid-stance: positive in a walk and negative in a run. */
  bounce: z.number(),
  hipTurn: z.number(),
  shoulderTurn: z.number(),
  armSwing: z.strictObject({ left: z.number(), right: z.number() }),
});
export type Gait = z.infer<typeof gaitSchema>;
