durationSec: 4.4
anchor: shoulders
freeLegs: [left, right]
fixture: { type: bar, x: 0, height: 2.32 }
rules: [elbowsLockOut, chinOverBar, barClearsHead]
keyframes:
  - timeSec: 0
    cue: 1
    name: hang
    body: { x: -0.01, y: 1.63, lean: -1, shrug: 0.04 }
    legs: { thigh: 4, abduction: -2, knee: 8, ankle: 25 }
    hands: { pin: 1, x: 0, y: 2.32, z: 0.3 }
    elbows: { x: 0.7, y: -0.6, z: 0.8 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 1.45
    name: middle
    body: { x: -0.125, y: 1.95, lean: -12, shrug: 0.01 }
    legs: { thigh: 14 }
  - timeSec: 2.1
    cue: 3
    body: { x: -0.15, y: 2.25, lean: -14, neck: -4, shrug: -0.01 }
    legs: { thigh: 17 }
  - timeSec: 2.7
    cue: 4
  - timeSec: 3.4
    from: middle
  - timeSec: 4.15
    from: hang
