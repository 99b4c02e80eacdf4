durationSec: 6
rules: [bodyStraightens, elbowUnderShoulder, hipsBelowShoulders]
constraints:
  - { adjust: body.lean, landmark: shoulders, axis: y, target: 0.363 }
keyframes:
  - timeSec: 0
    cue: 1
    name: kneeling
    body: { shin: 102.5, thigh: -66, lean: 75 }
    feet: { z: 0.09, pitch: 76, yaw: 0 }
    hands: { pin: 1, x: 1.875, y: 0.043, z: 0.1 }
    elbows: { x: 1, y: -1, z: 0.12 }
  - timeSec: 0.9
  - timeSec: 1.7
    cue: 2
    body: { shin: 81.3, thigh: -81.1 }
  - timeSec: 2.8
    cue: 3
  - timeSec: 3.9
    cue: 4
  - timeSec: 5.1
  - timeSec: 5.9
    from: kneeling
