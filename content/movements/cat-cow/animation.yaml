durationSec: 7
anchor: hips
handShape: open
freeLegs: [left, right]
hasSpineMotion: true
rules: [spineCurls, hipsLevel]
constraints:
  - { adjust: body.lean, landmark: shoulders, axis: y, target: 0.611 }
keyframes:
  - timeSec: 0
    cue: 1
    body: { y: 0.49, lean: 76.6 }
    legs: { knee: 90, ankle: 68 }
    hands: { pin: 1, x: 0.58, y: 0.028, z: 0.2, aim: 1 }
    elbows: { x: -0.3, y: -1, z: 0.3 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 2.3
    body: { lean: 52, bend: 50, neck: 22, head: 12 }
  - timeSec: 3
    cue: 3
  - timeSec: 5
    body: { lean: 94, bend: -34, neck: -14, head: -14 }
  - timeSec: 5.7
    cue: 4
