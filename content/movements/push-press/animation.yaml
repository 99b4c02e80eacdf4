durationSec: 4.4
handSpace: chest
equipment: barbell
rules:
  - barOverMidFoot
  - barClearsHead
  - balancedWithBarbell
  - elbowsLockOut
  - trunkUpright
  - kneesFollowToes
keyframes:
  - timeSec: 0
    cue: 1
    name: rack
    body: { shin: 2, thigh: 1, lean: -2, neck: -8, head: 8 }
    feet: { z: 0.15, yaw: 12 }
    hands: { pin: 1, x: 0.105, y: 0.05, z: 0.28, aim: 1, pitch: 160 }
    elbows: { x: 1, y: -1, z: 0.5 }
  - timeSec: 0.5
  - timeSec: 1.05
    cue: 2
    body: { shin: 26, thigh: 27, lean: 0 }
  - timeSec: 1.33
    body: { shin: 2, thigh: 1, lean: -4, neck: -18, head: 16 }
    feet: { pitch: 12 }
    hands: { x: 0.122, y: 0.2, pitch: 120 }
  - timeSec: 1.5
    cue: 3
    body: { lean: -2, neck: -8, head: 8 }
    feet: { pitch: 8 }
    hands: { x: 0.09, y: 0.45, pitch: 98 }
    elbows: { x: 0.8, y: -0.6, z: 0.9 }
  - timeSec: 1.85
    body: { shin: 3, thigh: -1, lean: 2, neck: 4, head: -4, shrug: 0.03 }
    feet: { pitch: 0 }
    hands: { x: -0.01, y: 0.682, pitch: 90 }
  - timeSec: 2.6
  - timeSec: 3
    cue: 4
    from: rack
    body: { lean: -3, neck: -16, head: 14 }
    hands: { x: 0.125, y: 0.36, pitch: 105 }
  - timeSec: 3.35
    from: rack
    body: { shin: 12, thigh: 13, lean: -1 }
  - timeSec: 3.55
    body: { shin: 19, thigh: 20, lean: 0 }
  - timeSec: 4.1
    from: rack
