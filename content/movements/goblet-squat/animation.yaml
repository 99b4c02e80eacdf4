durationSec: 4.2
handSpace: chest
equipment: gobletKettlebell
rules: [balanced, heelsDown, kneesFollowToes, hipsBelowKnees, standsTall]
keyframes:
  - timeSec: 0
    cue: 1
    name: top
    body: { shin: 3, thigh: 0, lean: -1 }
    feet: { z: 0.22, yaw: 26 }
    hands: { pin: 1, x: 0.225, y: -0.04, z: 0.08 }
    elbows: { x: 0.1, y: -1, z: 0.02 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 1.5
    name: middle
    body: { shin: 32, thigh: 52, lean: 24, neck: -8 }
  - timeSec: 2.1
    cue: 3
    body: { shin: 39, thigh: 99, lean: 30, neck: -14 }
  - timeSec: 2.7
    cue: 4
  - timeSec: 3.25
    from: middle
  - timeSec: 3.8
    from: top
