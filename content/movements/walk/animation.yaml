durationSec: 1.1
repeatCount: 4
anchor: hips
gait:
  strideLength: 1.26
  stanceShare: 0.6
  landingX: 0.32
  landingPitch: -16
  toeOffPitch: 44
  swingKneeBend: 41
  swingPeakShare: 0.42
  bounce: 0.017
  hipTurn: 4
  shoulderTurn: 3
  armSwing: { left: 17, right: 17 }
rules: [oneFootDown, trunkUpright, shouldersLevel]
keyframes:
  - timeSec: 0
    body: { y: 0.922, lean: 2 }
    feet: { z: 0.075, yaw: 4 }
    arms: { elbow: 18 }
