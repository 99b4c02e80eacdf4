durationSec: 6
anchor: hips
fixture: { type: wall, x: [-0.64, -0.56], z: [-0.55, 0.55], height: 1.8 }
rules: [thighLevel, heelsDown, kneesFollowToes, trunkUpright]
keyframes:
  - timeSec: 0
    cue: 1
    body: { x: -0.432, y: 0.8, lean: -1.4 }
    feet: { z: 0.13, yaw: 5 }
    arms: { flexion: -4, abduction: 11 }
  - timeSec: 0.7
  - timeSec: 1.9
    cue: 2
    body: { y: 0.51 }
    arms: { flexion: 10, abduction: 3, twist: 14, elbow: 52 }
  - timeSec: 2.9
    cue: 3
  - timeSec: 3.9
    cue: 4
  - timeSec: 4.9
