durationSec: 5
handSpace: hanging
freeLegs: [left]
equipment: dumbbells
rules: [hipsLevel, hingesAtHips, armsStraight, oneHeelDown]
keyframes:
  - timeSec: 0
    cue: 1
    name: top
    body: { shin: 8, thigh: 3, lean: 3, z: 0.06 }
    rightFoot: { z: 0.09, yaw: 3 }
    leftLeg: { thigh: -4, knee: 52, ankle: 0 }
    hands: { pin: 1, x: 0.12, y: 0, z: 0.3 }
    leftHand: { z: 0.19 }
  - timeSec: 0.7
    cue: 2
  - timeSec: 1.5
    name: middle
    body: { shin: 9, thigh: 14, lean: 42 }
    leftLeg: { thigh: -42, knee: 22 }
    hands: { x: 0.27 }
  - timeSec: 2.3
    cue: 3
    body: { shin: 8, thigh: 19, lean: 78, neck: -8 }
    leftLeg: { thigh: -79, knee: 4 }
    hands: { x: 0.36 }
  - timeSec: 3.1
    cue: 4
  - timeSec: 3.9
    from: middle
  - timeSec: 4.7
    from: top
