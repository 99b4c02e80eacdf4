durationSec: 1.6
repeatCount: 3
anchor: leftFoot
handSpace: chest
freeLegs: [right]
rules: [trunkUpright, hipsLevel, hipExtends, oneHeelDown]
keyframes:
  - timeSec: 0
    body: { z: -0.05, lean: 6 }
    leftFoot: { z: 0.09 }
    rightLeg: { thigh: -28, abduction: 3, knee: 24, ankle: 10 }
    hands: { pin: 1, x: 0.03, y: -0.4, z: 0.185 }
    elbows: { x: -0.6, y: 0, z: 1 }
  - timeSec: 0.36
    name: passing
    body: { lean: 2 }
    rightLeg: { thigh: 14, knee: 42, ankle: -12 }
  - timeSec: 0.8
    body: { lean: -3 }
    rightLeg: { thigh: 66, knee: 6, ankle: 0 }
  - timeSec: 1.24
    from: passing
