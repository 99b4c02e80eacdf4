durationSec: 4.4
handSpace: chest
equipment: barbell
hasMidFootLine: true
rules:
  - barOverMidFoot
  - balancedWithBarbell
  - elbowsHigh
  - trunkUpright
  - heelsDown
  - kneesFollowToes
  - hipsBelowKnees
  - standsTall
constraints:
  - { adjust: body.lean, landmark: grip, axis: x, target: 0.095 }
keyframes:
  - timeSec: 0
    cue: 1
    name: top
    body: { shin: 2, thigh: 1, protraction: 0.035 }
    feet: { z: 0.2, yaw: 22 }
    hands: { pin: 1, x: 0.088, y: 0.062, z: 0.265, aim: 1, pitch: 205 }
    elbows: { x: 1, y: -0.35, z: 0 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 1.55
    name: middle
    body: { shin: 31, thigh: 50 }
    hands: { pitch: 210 }
  - timeSec: 2.25
    cue: 3
    body: { shin: 39, thigh: 99, neck: -10 }
    hands: { pitch: 215 }
  - timeSec: 2.7
    cue: 4
  - timeSec: 3.3
    from: middle
  - timeSec: 3.9
    from: top
