durationSec: 4
handSpace: chest
rules: [heelsRise, oneLegStraight, trunkUpright]
keyframes:
  - timeSec: 0
    cue: 1
    hands: { pin: 1, x: 0.03, y: -0.4, z: 0.185 }
    elbows: { x: -0.6, y: 0, z: 1 }
  - timeSec: 0.7
    cue: 2
  - timeSec: 1.5
    cue: 3
    feet: { pitch: 36 }
  - timeSec: 2.4
    cue: 4
