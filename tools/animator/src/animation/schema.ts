import { z } from 'zod';
import { FORM_RULE_NAMES } from '../form/movement-rules';
import { SIDES } from '../rig/dimensions';
import { ANCHORS, HAND_SPACES } from '../rig/pose';
import { equipmentSchema } from '../scene/equipment';
import { fixtureSchema } from '../scene/fixture';
import { poseChangesShape } from './channels';
import { constraintSchema } from './constraints';
import { gaitSchema } from './gait-schema';

/** A channel that a keyframe does not name keeps its value from the keyframe before. */
const keyframeSchema = z.strictObject({
  timeSec: z.number().min(0),
  /** The number, from 1, of the cue that is highlighted from this time on. */
  cue: z.int().min(1).optional(),
  name: z.string().optional(),
  /** Starts from the pose of the earlier keyframe with this name. */
  from: z.string().optional(),
  ...poseChangesShape,
  constraints: z.array(constraintSchema).default([]),
});

export const animationSchema = z
  .strictObject({
    /** Time from the first keyframe until it comes round again. */
    durationSec: z.number().positive(),
    /** How often the cycle plays in each view. */
    repeatCount: z.int().min(1).default(1),
    /** Doubles the cycle with a mirror image of the keyframes. */
    alternatesSides: z.boolean().default(false),
    anchor: z.enum(ANCHORS).default('rightFoot'),
    handSpace: z.enum(HAND_SPACES).default('world'),
    handShape: z.enum(['fist', 'open']).default('fist'),
    freeLegs: z.array(z.enum(SIDES)).default([]),
    slope: z.number().default(0),
    equipment: equipmentSchema.optional(),
    fixture: fixtureSchema.optional(),
    gait: gaitSchema.optional(),
    /** Adds a third view, for a movement that goes sideways. */
    hasFrontView: z.boolean().default(false),
    /** Draws a vertical line through mid-foot in the side view. */
    hasMidFootLine: z.boolean().default(false),
    /** Allows higher accelerations and, without a gait, feet that lift off their targets. */
    isExplosive: z.boolean().default(false),
    /** Widens the limits of the spine and the neck. */
    hasSpineMotion: z.boolean().default(false),
    rules: z.array(z.enum(FORM_RULE_NAMES)).min(1),
    /** Solved on every frame. */
    constraints: z.array(constraintSchema).default([]),
    /** What a channel gains in each cycle, such as 360° in an arm circle. */
    offsetPerCycle: z.strictObject(poseChangesShape).default({}),
    keyframes: z.array(keyframeSchema).min(1),
  })
  .refine(
    ({ keyframes, durationSec }) =>
      keyframes[0]?.timeSec === 0 &&
      keyframes.every(
        ({ timeSec }, index) => timeSec < (keyframes[index + 1]?.timeSec ?? durationSec),
      ),
    { path: ['keyframes'], error: 'timeSec must start at 0, increase, and stay below durationSec' },
  );
export type Animation = z.infer<typeof animationSchema>;
