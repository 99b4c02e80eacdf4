import { z } from 'zod';
import { REST_POSE, type Pose } from '../rig/pose';

type PartName = keyof Pose;
type PartValues = Partial<Record<string, number>>;

/** One number of a pose, such as the `lean` of `body`. */
export interface Channel {
  part: PartName;
  name: string;
}

const PART_NAMES = Object.keys(REST_POSE) as PartName[];

export const CHANNELS: Channel[] = PART_NAMES.flatMap((part) =>
  Object.keys(REST_POSE[part]).map((name) => ({ part, name })),
);

/** Each paired part's opposite, and the key that sets both at once. */
const PAIRS = {
  leftFoot: { opposite: 'rightFoot', both: 'feet' },
  rightFoot: { opposite: 'leftFoot', both: 'feet' },
  leftLeg: { opposite: 'rightLeg', both: 'legs' },
  rightLeg: { opposite: 'leftLeg', both: 'legs' },
  leftArm: { opposite: 'rightArm', both: 'arms' },
  rightArm: { opposite: 'leftArm', both: 'arms' },
  leftHand: { opposite: 'rightHand', both: 'hands' },
  rightHand: { opposite: 'leftHand', both: 'hands' },
  leftElbow: { opposite: 'rightElbow', both: 'elbows' },
  rightElbow: { opposite: 'leftElbow', both: 'elbows' },
} as const;

type ChangeKey = PartName | (typeof PAIRS)[keyof typeof PAIRS]['both'];
export type PoseChanges = Partial<Record<ChangeKey, PartValues>>;

const LATERAL_BODY_CHANNELS = ['z', 'roll', 'turn', 'sideBend', 'twist'];

/** In order of precedence. */
function listChangeKeys(part: PartName): ChangeKey[] {
  return part === 'body' ? [part] : [part, PAIRS[part].both];
}

export const poseChangesShape = Object.fromEntries(
  PART_NAMES.flatMap((part) => {
    const valuesSchema = z.partialRecord(z.enum(Object.keys(REST_POSE[part])), z.number());
    return listChangeKeys(part).map((key): [ChangeKey, z.ZodType] => [
      key,
      valuesSchema.optional(),
    ]);
  }),
) as Record<ChangeKey, z.ZodOptional<z.ZodType<PartValues>>>;

export function getChannelValue(pose: Pose, { part, name }: Channel): number {
  const values: PartValues = pose[part];
  const value = values[name];
  if (value === undefined) throw new Error(`Unknown channel ${part}.${name}.`);
  return value;
}

export function findChange(changes: PoseChanges, { part, name }: Channel): number | undefined {
  return listChangeKeys(part)
    .map((key) => changes[key]?.[name])
    .find((value) => value !== undefined);
}

/** Calls `getValue` with each element of `CHANNELS`. */
export function createPose(getValue: (channel: Channel) => number): Pose {
  const pose: PoseChanges = {};
  for (const channel of CHANNELS) {
    const values = (pose[channel.part] ??= {});
    values[channel.name] = getValue(channel);
  }
  return pose as Pose;
}

export function applyChanges(pose: Pose, changes: PoseChanges): Pose {
  return createPose((channel) => findChange(changes, channel) ?? getChannelValue(pose, channel));
}

export function mirrorPose(pose: Pose): Pose {
  return createPose(({ part, name }) => {
    if (part !== 'body') return getChannelValue(pose, { part: PAIRS[part].opposite, name });
    const value = getChannelValue(pose, { part, name });
    return LATERAL_BODY_CHANNELS.includes(name) ? -value : value;
  });
}
