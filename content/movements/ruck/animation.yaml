durationSec: 1
repeatCount: 4
anchor: hips
equipment: rucksack
gait:
  strideLength: 1.16
  stanceShare: 0.61
  landingX: 0.255
  landingPitch: -15
  toeOffPitch: 56
  swingKneeBend: 47
  swingPeakShare: 0.49
  bounce: 0.01
  hipTurn: 3
  shoulderTurn: 2
  armSwing: { left: 20, right: 20 }
rules: [oneFootDown, trunkUpright, shouldersLevel]
keyframes:
  - timeSec: 0
    body: { y: 0.928, lean: 9, neck: -6 }
    feet: { z: 0.075, yaw: 4 }
    arms: { flexion: 6, abduction: 10, elbow: 30 }
