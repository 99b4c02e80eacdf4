import { createLoopingCurve } from '../math/curve';
import { REST_POSE, type Pose } from '../rig/pose';
import { buildSkeleton, type Skeleton } from '../rig/skeleton';
import {
  CHANNELS,
  applyChanges,
  createPose,
  findChange,
  getChannelValue,
  mirrorPose,
} from './channels';
import { solveConstraints } from './constraints';
import { applyGait } from './gait';
import type { Animation } from './schema';

export const FRAMES_PER_SECOND = 30;

export interface Frame {
  skeleton: Skeleton;
  /** How far the ground has moved backward since the start of the cycle. */
  groundOffset: number;
}

interface KeyPose {
  timeSec: number;
  name?: string;
  pose: Pose;
}

function resolveKeyframes(animation: Animation): KeyPose[] {
  const keyPoses: KeyPose[] = [];
  for (const keyframe of animation.keyframes) {
    const { timeSec, name, from, constraints } = keyframe;
    const base = from ? keyPoses.find((keyPose) => keyPose.name === from) : keyPoses.at(-1);
    if (from && !base) throw new Error(`No keyframe before ${timeSec} s is named "${from}".`);
    const pose = applyChanges(base?.pose ?? REST_POSE, keyframe);
    keyPoses.push({ timeSec, name, pose: solveConstraints(pose, constraints, animation) });
  }
  if (!animation.alternatesSides) return keyPoses;

  const mirroredPoses = keyPoses.map(({ timeSec, pose }) => ({
    timeSec: timeSec + animation.durationSec,
    pose: mirrorPose(pose),
  }));
  return [...keyPoses, ...mirroredPoses];
}

function createPoseCurve(animation: Animation, cycleSec: number) {
  const keyPoses = resolveKeyframes(animation);
  const curves = new Map(
    CHANNELS.map((channel) => {
      const points = keyPoses.map(
        ({ timeSec, pose }) => [timeSec, getChannelValue(pose, channel)] as const,
      );
      const offset = findChange(animation.offsetPerCycle, channel);
      return [channel, createLoopingCurve(points, cycleSec, offset)];
    }),
  );
  return (timeSec: number) => createPose((channel) => curves.get(channel)?.(timeSec) ?? 0);
}

/** Every frame of one cycle. The frame after the last is the first again. */
export function sampleCycle(animation: Animation): Frame[] {
  const { durationSec, alternatesSides, gait, slope, constraints } = animation;
  const cycleSec = alternatesSides ? 2 * durationSec : durationSec;
  const frameCount = Math.round(cycleSec * FRAMES_PER_SECOND);
  const getPose = createPoseCurve(animation, cycleSec);

  return Array.from({ length: frameCount }, (_, frameIndex) => {
    const phase = frameIndex / frameCount;
    const keyedPose = getPose(phase * cycleSec);
    const pose = gait ? applyGait(keyedPose, gait, slope, phase) : keyedPose;
    return {
      skeleton: buildSkeleton(solveConstraints(pose, constraints, animation), animation),
      groundOffset: (gait?.strideLength ?? 0) * phase,
    };
  });
}
