durationSec: 4.2
handSpace: chest
equipment: dumbbells
rules: [balanced, elbowsLockOut, oneLegStraight, noLeanBack, heelsDown]
keyframes:
  - timeSec: 0
    cue: 1
    name: rack
    feet: { z: 0.14 }
    hands: { pin: 1, x: 0.15, y: 0.09, z: 0.33 }
    elbows: { x: 0.7, y: -1, z: 0.7 }
  - timeSec: 0.6
    cue: 2
  - timeSec: 1.2
    cue: 3
  - timeSec: 1.7
    name: middle
    body: { shrug: 0.01 }
    hands: { x: 0.12, y: 0.4, z: 0.38 }
    elbows: { x: 0.45, z: 0.85 }
  - timeSec: 2.25
    body: { shrug: 0.025 }
    hands: { x: 0.015, y: 0.683, z: 0.22 }
  - timeSec: 2.7
    cue: 4
  - timeSec: 3.35
    from: middle
  - timeSec: 4
    from: rack
