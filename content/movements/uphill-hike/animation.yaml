durationSec: 1.3
repeatCount: 3
anchor: hips
slope: 12
equipment: daypack
gait:
  strideLength: 0.96
  stanceShare: 0.63
  landingX: 0.27
  landingPitch: -3
  toeOffPitch: 56
  swingKneeBend: 37
  swingPeakShare: 0.39
  bounce: 0.005
  hipTurn: 3
  shoulderTurn: 2
  armSwing: { left: 14, right: 14 }
rules: [oneFootDown, trunkUpright, shouldersLevel]
keyframes:
  - timeSec: 0
    body: { y: 0.916, lean: 13, neck: -8 }
    feet: { z: 0.075, yaw: 4 }
    arms: { flexion: 4, abduction: 9, elbow: 35 }
