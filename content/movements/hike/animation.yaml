durationSec: 1.2
repeatCount: 4
anchor: hips
equipment: daypack
gait:
  strideLength: 1.26
  stanceShare: 0.61
  landingX: 0.27
  landingPitch: -15
  toeOffPitch: 61
  swingKneeBend: 57
  swingPeakShare: 0.45
  bounce: 0.012
  hipTurn: 4
  shoulderTurn: 2
  armSwing: { left: 15, right: 15 }
rules: [oneFootDown, trunkUpright, shouldersLevel]
keyframes:
  - timeSec: 0
    body: { y: 0.924, lean: 5, head: 6 }
    feet: { z: 0.075, yaw: 4 }
    arms: { flexion: 2, abduction: 9, elbow: 24 }
