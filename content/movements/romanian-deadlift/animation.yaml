durationSec: 4.8
handSpace: hanging
equipment: barbell
hasMidFootLine: true
rules:
  - barOverMidFoot
  - barAgainstLegs
  - balancedWithBarbell
  - hingesAtHips
  - armsStraight
  - heelsDown
  - standsTall
keyframes:
  - timeSec: 0
    cue: 1
    name: top
    body: { shin: 1, thigh: 1 }
    hands: { pin: 1, x: 0.108, y: 0, z: 0.25 }
  - timeSec: 0.3
  - timeSec: 0.8
    cue: 2
    body: { shin: 4, thigh: 9, lean: 7 }
    hands: { x: 0.095 }
  - timeSec: 1.6
    cue: 3
    name: middle
    body: { shin: 2, thigh: 23, lean: 42, neck: -4 }
    hands: { x: 0.07 }
  - timeSec: 2.5
    body: { shin: 0, thigh: 30, lean: 72, neck: -8 }
    hands: { x: 0.07 }
  - timeSec: 2.9
    cue: 4
  - timeSec: 3.6
    from: middle
  - timeSec: 4.4
    from: top
