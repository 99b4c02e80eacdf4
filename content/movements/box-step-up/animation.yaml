durationSec: 6.2
anchor: hips
equipment: dumbbells
fixture: { type: box, x: [0.31, 0.8], z: [-0.3, 0.3], height: 0.4 }
rules: [oneHeelDown, kneesFollowToes, standsTall]
keyframes:
  - timeSec: 0
    cue: 1
    name: floor
    body: { x: 0.035, y: 0.943 }
    feet: { yaw: 3 }
    arms: { abduction: 8, elbow: 4 }
  - timeSec: 0.15
  - timeSec: 0.7
    name: lift
    rightFoot: { x: 0.06, y: 0.39, pitch: 13 }
  - timeSec: 0.95
    name: reach
    body: { x: 0.06, y: 0.94, lean: 4 }
    rightFoot: { x: 0.3, y: 0.47, pitch: 0 }
    arms: { flexion: 2 }
  - timeSec: 1.25
    cue: 2
    name: planted
    body: { x: 0.12, y: 0.93, lean: 12 }
    rightFoot: { x: 0.44, y: 0.4 }
    arms: { flexion: 10 }
  - timeSec: 1.7
    name: drive
    body: { x: 0.24, y: 0.965, lean: 26, neck: -10 }
    leftFoot: { pitch: 30 }
    arms: { flexion: 24 }
  - timeSec: 2.2
    name: rise
    body: { x: 0.39, y: 1.22, lean: 18 }
    leftFoot: { x: 0.03, y: 0.33 }
    arms: { flexion: 16 }
  - timeSec: 2.5
    cue: 3
    name: follow
    body: { x: 0.455, y: 1.325, lean: 7, neck: -3 }
    leftFoot: { x: 0.24, y: 0.48, pitch: 8 }
    arms: { flexion: 5 }
  - timeSec: 2.8
    from: floor
    body: { x: 0.475, y: 1.343 }
    feet: { x: 0.44, y: 0.4 }
  - timeSec: 3.3
    cue: 4
  - timeSec: 3.6
    from: follow
  - timeSec: 3.9
    from: rise
  - timeSec: 4.5
    from: drive
  - timeSec: 4.85
    from: planted
  - timeSec: 5.1
    from: reach
  - timeSec: 5.35
    from: lift
  - timeSec: 5.95
    from: floor
