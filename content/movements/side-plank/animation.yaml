durationSec: 6
anchor: shoulders
handSpace: chest
freeLegs: [left, right]
hasSpineMotion: true
rules: [bodyStraightens, elbowUnderShoulder]
constraints:
  - { adjust: body.y, landmark: leftElbow, axis: y, target: 0.043 }
  - { adjust: body.roll, landmark: leftAnkle, axis: y, target: 0.068 }
  - { adjust: body.x, landmark: leftAnkle, axis: x, target: -1.3 }
  - { adjust: leftArm.abduction, landmark: leftElbow, axis: x, target: 0.06 }
keyframes:
  - timeSec: 0
    cue: 1
    body: { y: 0.5, roll: -66, turn: 90, sideBend: 22 }
    leftLeg: { abduction: -22 }
    rightLeg: { abduction: 16.5 }
    leftArm: { flexion: 0, abduction: 50, elbow: 90 }
    rightHand: { pin: 1, x: 0.03, y: -0.4, z: 0.185 }
    rightElbow: { x: -0.3, y: 0, z: 1 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 1.5
    cue: 3
  - timeSec: 2.5
    body: { roll: -71, sideBend: 0 }
    legs: { abduction: -2.6 }
    leftArm: { abduction: 71 }
  - timeSec: 3.6
    cue: 4
  - timeSec: 5
