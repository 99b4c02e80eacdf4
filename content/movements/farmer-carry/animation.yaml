durationSec: 0.9
repeatCount: 5
anchor: hips
equipment: dumbbells
gait:
  strideLength: 0.96
  stanceShare: 0.62
  landingX: 0.18
  landingPitch: -12
  toeOffPitch: 51
  swingKneeBend: 35
  swingPeakShare: 0.46
  bounce: 0.001
  hipTurn: 2
  shoulderTurn: 0
  armSwing: { left: 1, right: 1 }
rules: [oneFootDown, trunkUpright, shouldersLevel, armsStraight]
keyframes:
  - timeSec: 0
    body: { y: 0.934, lean: 1 }
    feet: { z: 0.075, yaw: 4 }
    arms: { flexion: -1, abduction: 9, elbow: 4 }
