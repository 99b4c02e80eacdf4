durationSec: 4
anchor: shoulders
freeLegs: [left, right]
fixture: { type: dipBars, z: 0.27, height: 1.2 }
rules: [elbowsLockOut, elbowsReachRightAngle, elbowsTucked, forearmsVertical]
keyframes:
  - timeSec: 0
    cue: 1
    name: top
    body: { x: 0.04, y: 1.853, lean: 8 }
    legs: { thigh: 6, abduction: -1, knee: 55, ankle: 25 }
    hands: { pin: 1, x: 0, y: 1.2, z: 0.27 }
    elbows: { x: -1, y: 0, z: 0.15 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 2
    cue: 3
    body: { x: 0.19, y: 1.61, lean: 30, neck: -10 }
    legs: { thigh: 10, knee: 65 }
  - timeSec: 2.6
    cue: 4
  - timeSec: 3.6
    from: top
