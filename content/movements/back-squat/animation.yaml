durationSec: 4.4
handSpace: chest
equipment: barbell
hasMidFootLine: true
rules:
  - barOverMidFoot
  - balancedWithBarbell
  - heelsDown
  - kneesFollowToes
  - hipsBelowKnees
  - standsTall
constraints:
  - { adjust: body.lean, landmark: grip, axis: x, target: 0.045 }
keyframes:
  - timeSec: 0
    cue: 1
    name: top
    body: { shin: 4.5, thigh: -1.5 }
    feet: { z: 0.2, yaw: 22 }
    hands: { pin: 1, x: -0.097, y: 0.02, z: 0.41 }
    elbows: { x: -0.45, y: -1, z: 0.1 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 1.55
    name: middle
    body: { shin: 28, thigh: 52, neck: -6 }
  - timeSec: 2.25
    cue: 3
    body: { shin: 37, thigh: 99, neck: -12 }
  - timeSec: 2.7
    cue: 4
  - timeSec: 3.3
    from: middle
  - timeSec: 3.9
    from: top
