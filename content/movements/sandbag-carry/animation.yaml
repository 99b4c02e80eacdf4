durationSec: 1
repeatCount: 4
anchor: hips
handSpace: chest
equipment: sandbag
gait:
  strideLength: 0.9
  stanceShare: 0.63
  landingX: 0.195
  landingPitch: -11
  toeOffPitch: 39
  swingKneeBend: 37
  swingPeakShare: 0.48
  bounce: 0.006
  hipTurn: 2
  shoulderTurn: 0
  armSwing: { left: 0, right: 0 }
rules: [oneFootDown, trunkUpright, shouldersLevel]
keyframes:
  - timeSec: 0
    body: { y: 0.933, lean: -2 }
    feet: { z: 0.1, yaw: 6 }
    leftHand: { pin: 1, x: 0.385, y: -0.24, z: 0.04 }
    rightHand: { pin: 1, x: 0.385, y: -0.16, z: 0.04 }
    elbows: { x: 0, y: -0.5, z: 1 }
