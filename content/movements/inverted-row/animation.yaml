durationSec: 4.2
fixture: { type: bar, x: -1.134, height: 0.8 }
rules: [bodyStraight, barReachesChest, barClearsHead, elbowsLockOut]
keyframes:
  - timeSec: 0
    cue: 1
    name: hang
    body: { shin: 0, thigh: 0, tilt: -83.7 }
    feet: { z: 0.09, pitch: -55, yaw: 0 }
    hands: { pin: 1, x: -1.134, y: 0.8, z: 0.31 }
    elbows: { x: -0.6, y: -0.7, z: 0.55 }
  - timeSec: 0.6
    cue: 2
  - timeSec: 1.2
    cue: 3
  - timeSec: 2.2
    body: { tilt: -63 }
  - timeSec: 2.7
    cue: 4
  - timeSec: 4
    from: hang
