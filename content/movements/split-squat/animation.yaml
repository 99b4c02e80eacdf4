durationSec: 4.2
anchor: hips
equipment: dumbbells
rules: [kneeNearFloor, oneHeelDown, kneesFollowToes, trunkUpright]
keyframes:
  - timeSec: 0
    cue: 1
    name: top
    body: { x: 0.03, y: 0.835, lean: 6 }
    leftFoot: { x: -0.55, pitch: 50, yaw: 0 }
    rightFoot: { x: 0.42, yaw: 3 }
    arms: { flexion: 4, abduction: 8, elbow: 4 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 2
    cue: 3
    body: { x: 0.05, y: 0.52, lean: 8 }
    leftFoot: { pitch: 72 }
    arms: { flexion: 6 }
  - timeSec: 2.7
    cue: 4
  - timeSec: 3.8
    from: top
