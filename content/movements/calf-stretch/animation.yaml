durationSec: 6
handShape: open
fixture: { type: wall, x: [0.96, 1.04], z: [-0.5, 0.5], height: 1.85 }
rules: [calfStretches, heelsDown, oneLegStraight]
keyframes:
  - timeSec: 0
    cue: 1
    body: { shin: 1, thigh: 1, lean: 0, tilt: 17 }
    feet: { yaw: 0 }
    leftFoot: { x: 0.5 }
    hands: { pin: 1, x: 0.932, y: 1.42, z: 0.23, aim: 1, pitch: 90 }
    elbows: { x: 0, y: -1, z: 0.35 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 1.6
    cue: 3
  - timeSec: 3
    body: { tilt: 28, lean: -6, neck: -6 }
  - timeSec: 3.4
    cue: 4
  - timeSec: 5
