durationSec: 5.8
anchor: hips
fixture: { type: box, x: [0.45, 0.98], z: [-0.33, 0.33], height: 0.45 }
isExplosive: true
rules: [leavesGround, kneesFollowToes, standsTall]
keyframes:
  - timeSec: 0
    cue: 1
    name: floor
    body: { x: 0.035, y: 0.942 }
    feet: { z: 0.14 }
  - timeSec: 0.4
  - timeSec: 0.95
    cue: 2
    body: { x: -0.12, y: 0.72, lean: 50, neck: -20 }
    arms: { flexion: -25, elbow: 20 }
  - timeSec: 1.17
    body: { x: 0.01, y: 0.83, lean: 35, neck: -12 }
    arms: { flexion: 38, elbow: 30 }
  - timeSec: 1.3
    body: { x: 0.14, y: 0.975, lean: 16, neck: -4 }
    feet: { pitch: 38 }
    arms: { flexion: 70 }
  - timeSec: 1.39
    body: { x: 0.21, y: 1.12, lean: 16 }
    feet: { x: 0.04, y: 0.17, pitch: 36 }
    arms: { flexion: 92 }
  - timeSec: 1.53
    body: { x: 0.31, y: 1.3, lean: 20 }
    feet: { x: 0.17, y: 0.48, pitch: 22 }
    arms: { flexion: 112 }
  - timeSec: 1.66
    body: { x: 0.41, y: 1.32, lean: 26 }
    feet: { x: 0.5, y: 0.58, pitch: 0 }
    arms: { flexion: 110 }
  - timeSec: 1.8
    cue: 3
    body: { x: 0.47, y: 1.22, lean: 32, neck: -10 }
    feet: { x: 0.6, y: 0.45 }
    arms: { flexion: 95 }
  - timeSec: 2
    body: { x: 0.48, y: 1.13, lean: 36, neck: -14 }
    arms: { flexion: 85 }
  - timeSec: 2.8
    cue: 4
    from: floor
    body: { x: 0.635, y: 1.392 }
    feet: { x: 0.6, y: 0.45 }
  - timeSec: 3.3
  - timeSec: 3.6
    body: { x: 0.61, y: 1.37, lean: 8 }
    leftFoot: { x: 0.38, y: 0.53, pitch: 8 }
  - timeSec: 3.9
    body: { x: 0.53, y: 1.25, lean: 20 }
    leftFoot: { x: 0.14, y: 0.38, pitch: 30 }
    arms: { flexion: 30 }
  - timeSec: 4.45
    body: { x: 0.31, y: 0.955, lean: 24 }
    leftFoot: { x: 0, y: 0 }
  - timeSec: 4.8
    body: { x: 0.14, y: 0.925, lean: 10 }
    leftFoot: { pitch: 0 }
    arms: { flexion: 10 }
  - timeSec: 5.05
    body: { x: 0.07, y: 0.938, lean: 4 }
    rightFoot: { x: 0.42, y: 0.52 }
    arms: { flexion: 3 }
  - timeSec: 5.3
    from: floor
    rightFoot: { x: 0.13, y: 0.38, pitch: 12 }
  - timeSec: 5.7
    from: floor
