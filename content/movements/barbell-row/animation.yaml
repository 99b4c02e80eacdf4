durationSec: 3.6
handSpace: hanging
equipment: barbell
rules:
  - trunkHinged
  - barClearsLegs
  - balancedWithBarbell
  - elbowsLockOut
  - elbowsReachRightAngle
  - heelsDown
keyframes:
  - timeSec: 0
    cue: 1
    name: hang
    body: { shin: 5, thigh: 40, lean: 64, neck: -8, protraction: 0.015 }
    feet: { z: 0.14 }
    hands: { pin: 1, x: 0.165, y: 0, z: 0.28 }
    elbows: { x: -1, y: -0.5, z: 0.45 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 1.55
    cue: 3
    body: { protraction: -0.025 }
    hands: { x: 0.075, y: 0.378 }
  - timeSec: 2.2
    cue: 4
  - timeSec: 3.3
    from: hang
