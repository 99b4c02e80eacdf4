durationSec: 4.9
alternatesSides: true
anchor: hips
equipment: rucksack
fixture: { type: box, x: [0.31, 0.8], z: [-0.3, 0.3], height: 0.4 }
rules: [oneHeelDown, kneesFollowToes, standsTall]
keyframes:
  - timeSec: 0
    cue: 1
    name: floor
    body: { x: 0.035, y: 0.943 }
    feet: { yaw: 3 }
    arms: { abduction: 10, elbow: 20 }
  - timeSec: 0.12
  - timeSec: 0.56
    cue: 2
    name: lift
    rightFoot: { x: 0.06, y: 0.39, pitch: 13 }
  - timeSec: 0.76
    name: reach
    body: { x: 0.06, y: 0.94, lean: 4 }
    rightFoot: { x: 0.3, y: 0.47, pitch: 0 }
    leftArm: { flexion: 15, elbow: 38 }
    rightArm: { flexion: -6, elbow: 28 }
  - timeSec: 1
    name: planted
    body: { x: 0.12, y: 0.93, lean: 12 }
    rightFoot: { x: 0.44, y: 0.4 }
    leftArm: { flexion: 30, elbow: 56 }
    rightArm: { flexion: -11, elbow: 36 }
  - timeSec: 1.36
    name: drive
    body: { x: 0.24, y: 0.965, lean: 26, neck: -10 }
    leftFoot: { pitch: 30 }
    leftArm: { flexion: 38, elbow: 65 }
    rightArm: { flexion: -14, elbow: 40 }
  - timeSec: 1.76
    name: rise
    body: { x: 0.39, y: 1.22, lean: 18 }
    leftFoot: { x: 0.03, y: 0.33 }
    leftArm: { flexion: 19, elbow: 43 }
    rightArm: { flexion: -7, elbow: 30 }
  - timeSec: 2
    cue: 3
    name: follow
    body: { x: 0.455, y: 1.325, lean: 7, neck: -3 }
    leftFoot: { x: 0.24, y: 0.48, pitch: 8 }
    leftArm: { flexion: 6, elbow: 27 }
    rightArm: { flexion: -2, elbow: 23 }
  - timeSec: 2.24
    from: floor
    body: { x: 0.475, y: 1.343 }
    feet: { x: 0.44, y: 0.4 }
  - timeSec: 2.64
    cue: 4
  - timeSec: 2.88
    from: follow
  - timeSec: 3.12
    from: rise
  - timeSec: 3.6
    from: drive
  - timeSec: 3.88
    from: planted
  - timeSec: 4.08
    from: reach
  - timeSec: 4.28
    from: lift
  - timeSec: 4.76
    from: floor
