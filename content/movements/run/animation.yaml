durationSec: 0.7
repeatCount: 6
anchor: hips
isExplosive: true
gait:
  strideLength: 2.1
  stanceShare: 0.32
  landingX: 0.165
  landingPitch: 0
  toeOffPitch: 52
  swingKneeBend: 113
  swingPeakShare: 0.51
  bounce: -0.02
  hipTurn: 4
  shoulderTurn: 6
  armSwing: { left: 26, right: 26 }
rules: [leavesGround, landsUnderHips, trunkUpright]
keyframes:
  - timeSec: 0
    body: { y: 0.9, lean: 7, neck: -4 }
    feet: { z: 0.06, yaw: 3 }
    arms: { flexion: -16, abduction: 10, twist: 18, elbow: 92 }
