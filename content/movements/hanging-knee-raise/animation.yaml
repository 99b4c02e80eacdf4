durationSec: 4.2
anchor: shoulders
freeLegs: [left, right]
fixture: { type: bar, x: 0, height: 2.32 }
hasSpineMotion: true
rules: [armsStraight, hipsBelowKnees]
keyframes:
  - timeSec: 0
    cue: 1
    name: hang
    body: { x: -0.01, y: 1.634, lean: -1, shrug: 0.03 }
    legs: { thigh: 3, abduction: -1, knee: 6, ankle: 25 }
    hands: { pin: 1, x: 0, y: 2.32, z: 0.26 }
    elbows: { x: 0.7, y: -0.6, z: 0.8 }
  - timeSec: 0.7
    cue: 2
  - timeSec: 1.8
    cue: 3
    body: { x: -0.075, y: 1.638, lean: -20, bend: 20 }
    legs: { thigh: 114, knee: 112 }
  - timeSec: 2.5
    cue: 4
  - timeSec: 4
    from: hang
