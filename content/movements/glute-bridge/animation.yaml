durationSec: 4.4
anchor: shoulders
handShape: open
hasSpineMotion: true
rules: [hipExtends, heelsDown, kneesFollowToes]
constraints:
  - { adjust: body.neck, landmark: head, axis: y, target: 0.112 }
keyframes:
  - timeSec: 0
    cue: 1
    name: floor
    body: { y: 0.11, lean: -92 }
    feet: { x: 0.9, z: 0.12, yaw: 4 }
    hands: { pin: 1, x: 0.64, y: 0.028, z: 0.29, aim: 1 }
    elbows: { x: -0.2, y: 0, z: 1 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 1.8
    cue: 3
    body: { y: 0.095, lean: -116 }
  - timeSec: 2.8
    cue: 4
  - timeSec: 4.2
    from: floor
