durationSec: 3.6
alternatesSides: true
anchor: hips
handShape: open
freeLegs: [left, right]
rules: [hipsLevel, shouldersLevel, hipExtends]
keyframes:
  - timeSec: 0
    cue: 1
    body: { y: 0.49, lean: 76.6 }
    legs: { knee: 90, ankle: 68 }
    hands: { pin: 1, x: 0.58, y: 0.028, z: 0.2, aim: 1 }
    elbows: { x: -0.3, y: -1, z: 0.3 }
  - timeSec: 0.35
  - timeSec: 0.5
    cue: 2
    name: unweighted
    body: { y: 0.4916, roll: -1 }
    leftLeg: { abduction: 1 }
  - timeSec: 1.05
    name: middle
    rightLeg: { thigh: -45, knee: 50, ankle: 45 }
    leftHand: { x: 0.97, y: 0.23 }
  - timeSec: 1.6
    cue: 3
    rightLeg: { thigh: -86, knee: 3, ankle: 15 }
    leftHand: { x: 1.161, y: 0.68 }
  - timeSec: 2.5
    cue: 4
  - timeSec: 3
    from: middle
  - timeSec: 3.5
    from: unweighted
