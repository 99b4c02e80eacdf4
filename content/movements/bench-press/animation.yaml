durationSec: 4.2
anchor: hips
equipment: barbell
fixture: { type: bench, x: [-0.95, 0.14], z: [-0.14, 0.14], height: 0.43 }
rules: [barReachesChest, forearmsVertical, elbowsLockOut, heelsDown]
keyframes:
  - timeSec: 0
    cue: 1
    name: top
    body: { y: 0.557, lean: -92, neck: -2 }
    feet: { x: 0.36, z: 0.27, yaw: 18 }
    hands: { pin: 1, x: -0.51, y: 1.167, z: 0.39 }
    elbows: { x: -0.6, y: -0.35, z: 0.7 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 2.1
    cue: 3
    hands: { x: -0.37, y: 0.69 }
    elbows: { y: -0.55, z: 0.6 }
  - timeSec: 2.7
    cue: 4
  - timeSec: 3.8
    from: top
