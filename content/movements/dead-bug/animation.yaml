durationSec: 3.4
alternatesSides: true
anchor: hips
handShape: open
freeLegs: [left, right]
rules: [backOnFloor, armsStraight, hipsLevel]
keyframes:
  - timeSec: 0
    cue: 1
    body: { y: 0.128, lean: -92, neck: -1 }
    legs: { thigh: 180, knee: 90, ankle: 5 }
    arms: { flexion: 88, abduction: 2, elbow: 4 }
  - timeSec: 0.6
    cue: 2
  - timeSec: 1.7
    cue: 3
    leftArm: { flexion: 170 }
    rightLeg: { thigh: 100, knee: 5 }
  - timeSec: 2.3
    cue: 4
