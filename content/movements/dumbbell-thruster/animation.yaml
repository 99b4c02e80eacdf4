durationSec: 4.2
handSpace: chest
equipment: dumbbells
rules: [balanced, elbowsLockOut, heelsDown, kneesFollowToes, hipsBelowKnees, standsTall]
keyframes:
  - timeSec: 0
    cue: 1
    name: rack
    feet: { z: 0.2, yaw: 22 }
    hands: { pin: 1, x: 0.14, y: 0.115, z: 0.25 }
    elbows: { x: 1, y: -1, z: 0.4 }
  - timeSec: 0.6
    cue: 2
  - timeSec: 1.2
    name: middle
    body: { shin: 31, thigh: 52, lean: 21, neck: -6 }
    hands: { x: 0.12, y: 0.135 }
  - timeSec: 1.75
    body: { shin: 39, thigh: 99, lean: 28, neck: -14 }
  - timeSec: 1.85
    cue: 3
  - timeSec: 2.2
    from: middle
  - timeSec: 2.5
    cue: 4
    from: rack
    hands: { x: 0.13, y: 0.33, z: 0.29 }
    elbows: { x: 1, y: -1, z: 0.8 }
  - timeSec: 2.85
    body: { shrug: 0.025 }
    hands: { x: 0.01, y: 0.683, z: 0.22 }
  - timeSec: 3.3
