durationSec: 0.6
repeatCount: 7
anchor: hips
isExplosive: true
gait:
  strideLength: 2.5
  stanceShare: 0.27
  landingX: 0.18
  landingPitch: 6
  toeOffPitch: 50
  swingKneeBend: 131
  swingPeakShare: 0.55
  bounce: -0.017
  hipTurn: 5
  shoulderTurn: 7
  armSwing: { left: 44, right: 44 }
rules: [leavesGround, landsUnderHips, trunkUpright]
keyframes:
  - timeSec: 0
    body: { y: 0.91, lean: 8, neck: -5 }
    feet: { z: 0.06, yaw: 3 }
    arms: { flexion: -8, abduction: 10, twist: 18, elbow: 92 }
