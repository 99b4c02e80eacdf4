durationSec: 3.6
handShape: open
rules: [bodyStraight, chestNearFloor, elbowsTucked, elbowsLockOut, forearmsVertical]
keyframes:
  - timeSec: 0
    cue: 1
    name: top
    body: { shin: 0, thigh: 0, tilt: 70 }
    feet: { z: 0.09, pitch: 74, yaw: 0 }
    hands: { pin: 1, x: 1.45, y: 0.028, z: 0.28, aim: 1 }
    elbows: { x: -1, y: -0.7, z: 0.8 }
    constraints:
      - { adjust: body.tilt, landmark: shoulders, axis: y, target: 0.594 }
  - timeSec: 0.7
    cue: 2
  - timeSec: 1.8
    cue: 3
    body: { neck: -8 }
    constraints:
      - { adjust: body.tilt, landmark: shoulders, axis: y, target: 0.18 }
  - timeSec: 2.3
    cue: 4
  - timeSec: 3.2
    from: top
