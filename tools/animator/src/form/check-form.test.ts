import { expect, test } from 'vitest';
import type { Animation } from '../animation/schema';
import { listAnimatedMovementIds, readAnimatedMovement } from '../movement-files';
import { checkForm } from './check-form';

test.each(listAnimatedMovementIds())('%s passes its form checks', (id) => {
  expect(checkForm(readAnimatedMovement(id).animation)).toEqual([]);
});

/** Returns a function that merges `changes` into the keyframe at `index`. */
function changeKeyframe(index: number, changes: Record<string, object>) {
  return ({ keyframes }: Animation) => {
    const keyframe = keyframes[index];
    for (const [part, values] of Object.entries(changes))
      keyframe[part] = { ...keyframe[part], ...values };
  };
}

function changeGait(changes: object) {
  return ({ gait }: Animation) => Object.assign(gait, changes);
}

test.each([
  ['back-squat', 'half depth', 'hipsBelowKnees', changeKeyframe(3, { body: { thigh: 70 } })],
  [
    'back-squat',
    'knees that cave in',
    'kneesFollowToes',
    changeKeyframe(3, { feet: { kneeYaw: -25 } }),
  ],
  ['back-squat', 'lifted heels', 'heelsDown', changeKeyframe(3, { feet: { pitch: 10 } })],
  ['back-squat', 'sliding feet', 'noSliding', changeKeyframe(3, { feet: { z: 0.22 } })],
  [
    'front-squat',
    'low elbows',
    'elbowsHigh',
    changeKeyframe(3, { hands: { pitch: 120 }, elbows: { y: -1 } }),
  ],
  [
    'air-squat',
    'the weight behind the heels',
    'balanced',
    changeKeyframe(3, { body: { lean: 5 } }),
  ],
  ['deadlift', 'a rounded back', 'spineLimit', changeKeyframe(0, { body: { bend: 30 } })],
  ['deadlift', 'a craned neck', 'neckLimit', changeKeyframe(0, { body: { neck: -45 } })],
  [
    'deadlift',
    'a bar that drifts forward',
    'barOverMidFoot',
    changeKeyframe(3, { hands: { x: 0.16 } }),
  ],
  [
    'deadlift',
    'a bar through the knees',
    'barAgainstLegs',
    changeKeyframe(3, { hands: { x: 0.04 } }),
  ],
  ['deadlift', 'bent arms', 'armsStraight', changeKeyframe(4, { hands: { y: 0.05 } })],
  [
    'deadlift',
    'a backward lean at lockout',
    'noLeanBack',
    changeKeyframe(5, { body: { lean: -15 } }),
  ],
  ['deadlift', 'plates in the floor', 'noPenetration', changeKeyframe(1, { body: { lean: 72 } })],
  [
    'kettlebell-swing',
    'a squat',
    'hingesAtHips',
    changeKeyframe(0, { body: { shin: 30, thigh: 70 } }),
  ],
  [
    'overhead-press',
    'a bar through the face',
    'barClearsHead',
    changeKeyframe(2, { body: { lean: 0, neck: 0 } }),
  ],
  ['push-up', 'sagging hips', 'bodyStraight', changeKeyframe(0, { body: { lean: -15 } })],
  ['push-up', 'flared elbows', 'elbowsTucked', changeKeyframe(0, { elbows: { x: 0, y: 0, z: 1 } })],
  ['pull-up', 'a short range', 'chinOverBar', changeKeyframe(3, { body: { y: 2.1 } })],
  ['pull-up', 'hands off the bar', 'handsReachTargets', changeKeyframe(0, { body: { y: 1.6 } })],
  [
    'pull-up',
    'an elbow that flips',
    'smoothHinges',
    changeKeyframe(1, { elbows: { x: -0.7, z: -0.8 } }),
  ],
  [
    'box-step-up',
    'toes through the box',
    'noPenetration',
    changeKeyframe(3, { rightFoot: { y: 0.3 } }),
  ],
  ['walk', 'an unreachable step', 'feetReachTargets', changeGait({ landingX: 0.5 })],
  ['walk', 'a knee that snaps', 'smoothJoints', changeGait({ swingPeakShare: 0.95 })],
  ['ruck', 'a flight phase', 'oneFootDown', changeGait({ stanceShare: 0.35 })],
  ['run', 'overstriding', 'landsUnderHips', changeGait({ landingX: 0.4, landingPitch: -20 })],
  [
    'suitcase-carry',
    'a sideways lean',
    'shouldersLevel',
    changeKeyframe(0, { body: { sideBend: 8 } }),
  ],
])('%s with %s fails %s', (id, _fault, expectedRule, addFault) => {
  const { animation } = readAnimatedMovement(id);
  addFault(animation);

  expect(checkForm(animation).map(({ name }) => name)).toContain(expectedRule);
});
