durationSec: 5.4
handSpace: hanging
equipment: barbell
isExplosive: true
rules:
  - barClearsLegs
  - barClearsHead
  - balancedWithBarbell
  - kneesFollowToes
  - hipExtends
  - standsTall
keyframes:
  - timeSec: 0
    cue: 1
    name: stand
    body: { shin: 1.5, thigh: 1 }
    feet: { z: 0.15, yaw: 12 }
    hands: { pin: 1, x: 0.113, y: 0, z: 0.29 }
    elbows: { x: -0.6, y: 0, z: 1 }
  - timeSec: 0.3
  - timeSec: 1.2
    body: { shin: 6, thigh: 32, lean: 40, neck: -14 }
    hands: { x: 0.08 }
  - timeSec: 1.45
    cue: 2
  - timeSec: 1.68
    body: { shin: 16, thigh: 22, lean: 8, neck: -4 }
    hands: { x: 0.135 }
  - timeSec: 1.84
    body: { shin: 1, thigh: 3, lean: -5, neck: 0, shrug: 0.045 }
    feet: { pitch: 26 }
    hands: { x: 0.155, y: 0.004 }
  - timeSec: 2.02
    cue: 3
    name: pull
    body: { shin: 6, thigh: 10, lean: -5 }
    feet: { pitch: 18 }
    hands: { x: 0.165, y: 0.38 }
    elbows: { x: -0.3, y: 0, z: 1 }
  - timeSec: 2.2
    name: turnover
    body: { shin: 18, thigh: 28, lean: 2, shrug: 0.02 }
    feet: { pitch: 0 }
    hands: { x: 0.14, y: 0.6, aim: 0.4, pitch: 110 }
    elbows: { x: 0.15, y: -0.7, z: 0.85 }
  - timeSec: 2.48
    cue: 4
    body: { shin: 26, thigh: 42, lean: 9, shrug: 0, protraction: 0.035 }
    hands: { x: 0.08, y: 0.696, aim: 1, pitch: 202 }
    elbows: { x: 1, y: -0.35, z: 0 }
  - timeSec: 2.75
  - timeSec: 3.4
    body: { shin: 2, thigh: 1, lean: -1 }
    hands: { x: 0.086, y: 0.713 }
  - timeSec: 3.9
  - timeSec: 4.25
    from: turnover
    body: { shin: 3, thigh: 4, lean: -3 }
    hands: { x: 0.15 }
  - timeSec: 4.55
    from: pull
    body: { shin: 6, thigh: 9, lean: -2, shrug: 0.02 }
    feet: { pitch: 0 }
    hands: { x: 0.14, y: 0.33 }
  - timeSec: 4.95
    from: stand
    body: { shin: 10, thigh: 15, lean: 5 }
    hands: { x: 0.12 }
