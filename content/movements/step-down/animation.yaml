durationSec: 5.6
anchor: leftFoot
fixture: { type: box, x: [-0.18, 0.3], z: [-0.5, -0.01], height: 0.2 }
rules: [oneHeelDown, kneesFollowToes, hipsLevel, standsTall]
keyframes:
  - timeSec: 0
    cue: 1
    name: top
    body: { z: -0.05 }
    leftFoot: { y: 0.2, z: 0.1, yaw: 3 }
    rightFoot: { x: 0.14, y: 0.215, z: 0.09, pitch: -8, yaw: 3 }
  - timeSec: 0.7
    cue: 2
  - timeSec: 2.2
    cue: 3
    name: middle
    body: { shin: 22, thigh: 28, lean: 18, neck: -4 }
    rightFoot: { x: 0.17, y: 0.135, pitch: -14 }
    arms: { flexion: 60 }
  - timeSec: 3.7
    cue: 4
    body: { shin: 33, thigh: 49, lean: 30, neck: -10 }
    rightFoot: { x: 0.18, y: 0, pitch: -18 }
    arms: { flexion: 100 }
  - timeSec: 3.95
  - timeSec: 4.55
    from: middle
  - timeSec: 5.3
    from: top
