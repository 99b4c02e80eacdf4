durationSec: 3.4
alternatesSides: true
anchor: hips
handSpace: chest
rules: [kneeNearFloor, oneHeelDown, kneesFollowToes, trunkUpright, standsTall]
keyframes:
  - timeSec: 0
    cue: 1
    name: stand
    body: { x: 0.035, y: 0.943 }
    feet: { yaw: 2 }
    hands: { pin: 1, x: 0.03, y: -0.4, z: 0.185 }
    elbows: { x: -0.6, y: 0, z: 1 }
  - timeSec: 0.2
  - timeSec: 0.6
    name: step
    body: { x: -0.07, y: 0.905, lean: 10 }
    leftFoot: { x: -0.48, y: 0.07, pitch: 35 }
  - timeSec: 1
    cue: 2
    name: split
    body: { x: -0.28, y: 0.77, lean: 12 }
    leftFoot: { x: -0.94, y: 0, pitch: 58 }
  - timeSec: 1.6
    cue: 3
    body: { x: -0.34, y: 0.52 }
    leftFoot: { pitch: 72 }
  - timeSec: 2
    cue: 4
  - timeSec: 2.5
    from: split
  - timeSec: 2.87
    from: step
  - timeSec: 3.27
    from: stand
