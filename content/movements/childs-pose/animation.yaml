durationSec: 7
anchor: hips
handShape: open
freeLegs: [left, right]
hasSpineMotion: true
rules: [spineCurls, hipsLevel]
constraints:
  - { adjust: body.x, landmark: rightKnee, axis: x, target: 0 }
  - { adjust: body.y, landmark: rightKnee, axis: y, target: 0.055 }
keyframes:
  - timeSec: 0
    cue: 1
    body: { lean: 78.5 }
    legs: { abduction: 8, knee: 90, ankle: 68 }
    hands: { pin: 1, x: 0.735, y: 0.028, z: 0.21, aim: 1 }
    elbows: { x: -0.3, y: -0.6, z: 1 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 1.8
    name: middle
    body: { lean: 78, bend: 16 }
    legs: { thigh: 34, knee: 124 }
  - timeSec: 2.9
    cue: 3
    body: { lean: 72, bend: 40, neck: -4 }
    legs: { thigh: 62, knee: 152 }
  - timeSec: 4
    cue: 4
  - timeSec: 5.2
  - timeSec: 6.1
    from: middle
