import type { Pose } from '../rig/pose';
import { applyChanges } from './channels';
import type { Gait } from './gait-schema';
import { calculateFoot, calculateHipHeight } from './stride';

/** Degrees of elbow flexion for each degree of forward arm swing. */
const ELBOW_SWING_RATIO = 0.3;

function swingArm({ flexion, elbow }: Pose['leftArm'], angle: number) {
  return { flexion: flexion + angle, elbow: elbow + angle * ELBOW_SWING_RATIO };
}

/** Makes `pose` walk or run on the spot, over ground that moves backward. `phase` is 0 to 1. */
export function applyGait(pose: Pose, gait: Gait, slope: number, phase: number): Pose {
  const stride = { ...gait, slope, meanHipHeight: pose.body.y };
  // The right thigh is furthest forward as it lands in a walk, and at the left toe-off in a run.
  const rightLeadPhase = Math.min(0, gait.stanceShare - 0.5);
  const rightLead = Math.cos(2 * Math.PI * (phase - rightLeadPhase));

  return applyChanges(pose, {
    body: {
      y: calculateHipHeight(stride, phase),
      turn: -gait.hipTurn * rightLead,
      twist: (gait.hipTurn + gait.shoulderTurn) * rightLead,
    },
    rightFoot: calculateFoot(stride, phase),
    leftFoot: calculateFoot(stride, (phase + 0.5) % 1),
    rightArm: swingArm(pose.rightArm, -gait.armSwing.right * rightLead),
    leftArm: swingArm(pose.leftArm, gait.armSwing.left * rightLead),
  });
}
