durationSec: 4
handSpace: hanging
equipment: dumbbells
rules: [trunkHinged, balanced, elbowsTucked, elbowsLockOut, elbowsReachRightAngle, heelsDown]
keyframes:
  - timeSec: 0
    cue: 1
    name: hang
    body: { shin: 7, thigh: 38, lean: 62, neck: -8, protraction: 0.02 }
    hands: { pin: 1, x: 0.25, y: 0, z: 0.26 }
    elbows: { x: -1, y: -0.5, z: 0.2 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 1.6
    cue: 3
    body: { protraction: -0.025 }
    hands: { x: 0.03, y: 0.33, z: 0.275 }
  - timeSec: 2.4
    cue: 4
  - timeSec: 3.8
    from: hang
