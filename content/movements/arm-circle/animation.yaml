durationSec: 2.4
repeatCount: 2
handShape: open
rules: [armsStraight, trunkUpright, heelsDown]
offsetPerCycle: { arms: { flexion: 360 } }
keyframes:
  - timeSec: 0
    feet: { z: 0.14 }
    arms: { flexion: 0, abduction: 14, elbow: 5 }
  - timeSec: 0.6
    arms: { flexion: 90, abduction: 8 }
  - timeSec: 1.2
    arms: { flexion: 180, abduction: 20 }
  - timeSec: 1.8
    arms: { flexion: 270, abduction: 56 }
