durationSec: 4.4
equipment: barbell
hasMidFootLine: true
rules:
  - barOverMidFoot
  - barClearsHead
  - balancedWithBarbell
  - elbowsLockOut
  - oneLegStraight
  - noLeanBack
  - heelsDown
keyframes:
  - timeSec: 0
    cue: 1
    name: rack
    body: { shin: 3, thigh: -1, lean: -5, neck: -8, head: 8 }
    feet: { z: 0.14 }
    hands: { pin: 1, x: 0.11, y: 1.5, z: 0.28, aim: 1, pitch: 125 }
    elbows: { x: 1, y: -1, z: 0.55 }
  - timeSec: 0.8
    cue: 2
  - timeSec: 1.25
    name: face
    body: { lean: -7, neck: -18, head: 16 }
    hands: { x: 0.095, y: 1.69, pitch: 108 }
  - timeSec: 1.55
    name: crown
    body: { lean: -4, neck: -8, head: 8 }
    hands: { x: 0.075, y: 1.92, pitch: 98 }
    elbows: { x: 0.8, y: -0.6, z: 0.9 }
  - timeSec: 2.05
    cue: 3
    body: { lean: 2, neck: 4, head: -4, shrug: 0.03 }
    hands: { x: 0.06, y: 2.144, pitch: 90 }
  - timeSec: 2.8
    cue: 4
  - timeSec: 3.35
    from: crown
  - timeSec: 3.7
    from: face
  - timeSec: 4.2
    from: rack
