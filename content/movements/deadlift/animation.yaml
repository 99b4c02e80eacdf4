durationSec: 5
handSpace: hanging
equipment: barbell
hasMidFootLine: true
rules:
  - barOverMidFoot
  - barAgainstLegs
  - balancedWithBarbell
  - armsStraight
  - heelsDown
  - standsTall
  - noLeanBack
keyframes:
  - timeSec: 0
    cue: 1
    name: floor
    body: { shin: 11, thigh: 66, lean: 65, neck: -12 }
    hands: { pin: 1, x: 0.082, y: 0, z: 0.25 }
    constraints:
      - { adjust: body.lean, landmark: grip, axis: y, target: 0.225 }
  - timeSec: 0.6
    cue: 2
  - timeSec: 1.2
    cue: 3
  - timeSec: 1.85
    name: knee
    body: { shin: 1.5, thigh: 36, lean: 51, neck: -10 }
    hands: { x: 0.08 }
  - timeSec: 2.15
    name: thigh
    body: { shin: 2, thigh: 17, lean: 29, neck: -5 }
    hands: { x: 0.075 }
  - timeSec: 2.6
    cue: 4
    body: { shin: 1, thigh: 1, lean: 0, neck: 0 }
    hands: { x: 0.108 }
  - timeSec: 3.4
  - timeSec: 3.9
    from: thigh
  - timeSec: 4.2
    from: knee
  - timeSec: 4.85
    from: floor
