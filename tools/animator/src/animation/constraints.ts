import { z } from 'zod';
import type { Vector } from '../math/vector';
import { locateGripCenter, locateHeadCenter } from '../rig/landmarks';
import type { Pose, RigOptions } from '../rig/pose';
import { buildSkeleton, type Skeleton } from '../rig/skeleton';
import { CHANNELS, getChannelValue, type Channel } from './channels';

const TOLERANCE_M = 0.0002;
const MAX_ITERATIONS = 40;
const DERIVATIVE_STEP = 0.001;
const AXIS_INDEXES = { x: 0, y: 1 } as const;

const landmarkSchema = z.enum(['grip', 'head', 'shoulders', 'rightKnee', 'leftAnkle', 'leftElbow']);

const LANDMARKS: Record<z.infer<typeof landmarkSchema>, (skeleton: Skeleton) => Vector> = {
  grip: locateGripCenter,
  head: locateHeadCenter,
  shoulders: ({ chest }) => chest.position,
  rightKnee: ({ right }) => right.shin.position,
  leftAnkle: ({ left }) => left.foot.position,
  leftElbow: ({ left }) => left.forearm.position,
};

const channelSchema = z
  .string()
  .transform((path) => CHANNELS.find(({ part, name }) => `${part}.${name}` === path))
  .pipe(z.custom<Channel>(Boolean, 'Expected a channel, such as body.lean'));

/** Adjusts one channel until a landmark's coordinate on `axis` equals `target`. */
export const constraintSchema = z.strictObject({
  adjust: channelSchema,
  landmark: landmarkSchema,
  axis: z.enum(['x', 'y']),
  target: z.number(),
});
type Constraint = z.infer<typeof constraintSchema>;

function offsetChannel(pose: Pose, channel: Channel, offset: number): Pose {
  const value = getChannelValue(pose, channel) + offset;
  return { ...pose, [channel.part]: { ...pose[channel.part], [channel.name]: value } };
}

function measureError(pose: Pose, { landmark, axis, target }: Constraint, rig: RigOptions): number {
  return LANDMARKS[landmark](buildSkeleton(pose, rig))[AXIS_INDEXES[axis]] - target;
}

/** Takes one Newton step for each constraint in turn, until all of them hold. */
export function solveConstraints(
  initialPose: Pose,
  constraints: readonly Constraint[],
  rig: RigOptions,
): Pose {
  let pose = initialPose;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const previousPose = pose;
    for (const constraint of constraints) {
      const error = measureError(pose, constraint, rig);
      if (Math.abs(error) <= TOLERANCE_M) continue;
      const steppedPose = offsetChannel(pose, constraint.adjust, DERIVATIVE_STEP);
      const derivative = (measureError(steppedPose, constraint, rig) - error) / DERIVATIVE_STEP;
      pose = offsetChannel(pose, constraint.adjust, -error / derivative);
    }
    if (pose === previousPose) return pose;
  }
  const targets = constraints.map(
    ({ landmark, axis, target }) => `${landmark}.${axis} = ${target}`,
  );
  throw new Error(`Constraints did not converge: ${targets.join(', ')}.`);
}
