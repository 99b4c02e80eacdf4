durationSec: 6.4
anchor: hips
handSpace: chest
freeLegs: [right]
rules: [hipExtends, trunkUpright, hipsLevel]
constraints:
  - { adjust: body.x, landmark: rightKnee, axis: x, target: 0 }
  - { adjust: body.y, landmark: rightKnee, axis: y, target: 0.055 }
keyframes:
  - timeSec: 0
    cue: 1
    body: { lean: 5, bend: -7 }
    leftFoot: { x: 0.52, yaw: 2 }
    rightLeg: { knee: 90, ankle: 68 }
    hands: { pin: 1, x: 0.03, y: -0.4, z: 0.185 }
    elbows: { x: -0.6, y: 0, z: 1 }
  - timeSec: 0.9
    cue: 2
  - timeSec: 1.8
    body: { lean: -7, bend: 9 }
  - timeSec: 2.1
    cue: 3
  - timeSec: 3.4
    rightLeg: { thigh: -19, knee: 71 }
  - timeSec: 3.8
    cue: 4
  - timeSec: 5.4
