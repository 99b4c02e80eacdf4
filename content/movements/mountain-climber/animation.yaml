durationSec: 0.5
repeatCount: 4
alternatesSides: true
anchor: shoulders
handShape: open
isExplosive: true
rules: [hipsBelowShoulders, hipsLevel, armsStraight]
keyframes:
  - timeSec: 0
    body: { y: 0.611, lean: 77, bend: 2, neck: -5 }
    feet: { z: 0.09, yaw: 0 }
    leftFoot: { x: -1.465, pitch: 70 }
    rightFoot: { x: -0.75, y: 0.05, pitch: 78 }
    hands: { pin: 1, x: 0.07, y: 0.028, z: 0.22, aim: 1 }
    elbows: { x: -0.4, y: -1, z: 0.3 }
  - timeSec: 0.08
  - timeSec: 0.29
    body: { lean: 84 }
    feet: { x: -1.1, y: 0.1, pitch: 78 }
