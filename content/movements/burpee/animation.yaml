durationSec: 4.8
anchor: shoulders
handShape: open
isExplosive: true
hasSpineMotion: true
rules: [leavesGround, kneesFollowToes, standsTall]
keyframes:
  - timeSec: 0
    cue: 1
    name: stand
    body: { x: 0.04, y: 1.462 }
    feet: { z: 0.12, yaw: 0 }
    hands: { x: 0.69, y: 0.028, z: 0.25, aim: 1 }
    elbows: { x: -0.4, y: -1, z: 0.4 }
  - timeSec: 0.3
  - timeSec: 0.75
    name: squat
    body: { x: 0.29, y: 0.94, lean: 50, bend: 6, neck: -10 }
    arms: { flexion: 88, elbow: 18 }
  - timeSec: 1.2
    name: crouch
    body: { x: 0.6, y: 0.595, lean: 72, bend: 18 }
    feet: { pitch: 42 }
    arms: { flexion: 122 }
    hands: { pin: 1 }
  - timeSec: 1.3
    cue: 2
  - timeSec: 1.53
    name: flight
    body: { x: 0.63, y: 0.605, lean: 100, bend: 8 }
    feet: { x: -0.42, y: 0.17, pitch: 70 }
  - timeSec: 1.8
    body: { x: 0.62, y: 0.608, lean: 71.5, bend: 0, neck: 0 }
    feet: { x: -0.855, y: 0, pitch: 72 }
  - timeSec: 2.3
    cue: 3
  - timeSec: 2.55
    from: flight
  - timeSec: 2.8
    from: crouch
  - timeSec: 2.9
  - timeSec: 3.25
    cue: 4
    from: squat
  - timeSec: 3.41
    body: { x: 0.18, y: 1.26, lean: 27, bend: 0 }
    arms: { flexion: 105 }
  - timeSec: 3.55
    body: { x: 0.1, y: 1.53, lean: 5, neck: 0 }
    feet: { pitch: 38 }
    arms: { flexion: 140 }
  - timeSec: 3.74
    body: { x: 0.07, y: 1.72, lean: 0 }
    arms: { flexion: 168 }
  - timeSec: 3.94
    body: { x: 0.08, y: 1.51, lean: 6 }
    feet: { pitch: 30 }
    arms: { flexion: 125 }
  - timeSec: 4.15
    body: { x: 0.13, y: 1.3, lean: 22 }
    feet: { pitch: 0 }
    arms: { flexion: 55 }
  - timeSec: 4.65
    from: stand
