durationSec: 1
repeatCount: 3
anchor: hips
equipment: rightDumbbell
hasFrontView: true
gait:
  strideLength: 1.04
  stanceShare: 0.62
  landingX: 0.215
  landingPitch: -13
  toeOffPitch: 51
  swingKneeBend: 39
  swingPeakShare: 0.47
  bounce: 0.006
  hipTurn: 2
  shoulderTurn: 0
  armSwing: { left: 12, right: 1 }
rules: [oneFootDown, trunkUpright, shouldersLevel, hipsLevel]
keyframes:
  - timeSec: 0
    body: { y: 0.931, lean: 1 }
    feet: { z: 0.075, yaw: 4 }
    leftArm: { abduction: 13, elbow: 16 }
    rightArm: { flexion: -1, abduction: 9, elbow: 4 }
