durationSec: 6
handSpace: chest
rules: [oneLegStraight, heelsDown, hipsLevel]
keyframes:
  - timeSec: 0
    cue: 1
    body: { shin: -19, thigh: 21, lean: 4 }
    rightFoot: { x: 0.38, pitch: -32, yaw: 2 }
    hands: { pin: 1, x: 0.03, y: -0.4, z: 0.185 }
    elbows: { x: -0.6, y: 0, z: 1 }
  - timeSec: 0.9
    cue: 2
  - timeSec: 2.4
    cue: 3
    body: { shin: -32, thigh: 34, lean: 52, neck: -6 }
    rightFoot: { pitch: -42 }
  - timeSec: 3.6
    cue: 4
  - timeSec: 4.8
