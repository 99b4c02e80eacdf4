durationSec: 3
repeatCount: 2
anchor: hips
isExplosive: true
rules: [leavesGround, kneesFollowToes, standsTall]
keyframes:
  - timeSec: 0
    cue: 1
    name: stand
    body: { x: 0.035, y: 0.94 }
    feet: { z: 0.17, yaw: 14 }
  - timeSec: 0.3
  - timeSec: 0.93
    cue: 2
    body: { x: -0.14, y: 0.64, lean: 40, neck: -16 }
    arms: { flexion: -10, elbow: 25 }
  - timeSec: 1.17
    body: { x: -0.05, y: 0.8, lean: 26, neck: -10 }
    arms: { flexion: 35, elbow: 35 }
  - timeSec: 1.27
    body: { x: 0.05, y: 1.01, lean: 8, neck: -3 }
    feet: { pitch: 38 }
    arms: { flexion: 70 }
  - timeSec: 1.52
    body: { x: 0.07, y: 1.3, lean: 1, neck: 0 }
    arms: { flexion: 155, elbow: 15 }
  - timeSec: 1.77
    cue: 3
    body: { x: 0.03, y: 0.99, lean: 8 }
    feet: { pitch: 30 }
    arms: { flexion: 105 }
  - timeSec: 1.87
    body: { x: -0.06, y: 0.8, lean: 22, neck: -8 }
    feet: { pitch: 0 }
    arms: { flexion: 88 }
  - timeSec: 2.1
    cue: 4
    body: { x: -0.13, y: 0.67, lean: 34, neck: -14 }
    arms: { flexion: 78, elbow: 30 }
  - timeSec: 2.85
    from: stand
