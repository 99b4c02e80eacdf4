durationSec: 4.8
handShape: open
rules: [bodyStraight, chestNearFloor, elbowsTucked, elbowsLockOut]
keyframes:
  - timeSec: 0
    cue: 1
    name: top
    body: { shin: 0, thigh: 0, tilt: 70 }
    feet: { z: 0.09, pitch: 76, yaw: 0 }
    hands: { pin: 1, x: 1.48, y: 0.028, z: 0.3, aim: 1 }
    elbows: { x: -1, y: -0.8, z: 0.6 }
    constraints:
      - { adjust: body.tilt, landmark: shoulders, axis: y, target: 0.595 }
  - timeSec: 0.4
  - timeSec: 1.5
    name: floor
    body: { neck: -10 }
    constraints:
      - { adjust: body.tilt, landmark: shoulders, axis: y, target: 0.133 }
  - timeSec: 1.65
    cue: 2
  - timeSec: 2.05
    body: { protraction: -0.035 }
    hands: { y: 0.125 }
  - timeSec: 2.45
    cue: 3
  - timeSec: 2.85
    from: floor
  - timeSec: 3.2
    cue: 4
  - timeSec: 4.3
    from: top
