durationSec: 0.7
repeatCount: 6
anchor: hips
slope: 8
isExplosive: true
gait:
  strideLength: 1.85
  stanceShare: 0.33
  landingX: 0.19
  landingPitch: 5
  toeOffPitch: 51
  swingKneeBend: 87
  swingPeakShare: 0.49
  bounce: -0.036
  hipTurn: 4
  shoulderTurn: 6
  armSwing: { left: 36, right: 36 }
rules: [leavesGround, landsUnderHips, trunkUpright]
keyframes:
  - timeSec: 0
    body: { y: 0.9, lean: 13, neck: -12 }
    feet: { z: 0.06, yaw: 3 }
    arms: { flexion: -4, abduction: 10, twist: 18, elbow: 92 }
