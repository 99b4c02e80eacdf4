durationSec: 1.7
repeatCount: 3
equipment: swungKettlebell
rules: [hingesAtHips, handsAboveKnees, armsStraight, heelsDown, standsTall, noLeanBack]
keyframes:
  - timeSec: 0
    body: { shin: 10, thigh: 44, lean: 68, neck: -16 }
    feet: { z: 0.25, yaw: 16 }
    arms: { flexion: 25, abduction: -12.5, elbow: 3 }
  - timeSec: 0.22
    body: { shin: 11, thigh: 30, lean: 42, neck: -10 }
    arms: { flexion: 25 }
  - timeSec: 0.45
    body: { shin: 4, thigh: 0, lean: 3, neck: 0 }
    arms: { flexion: 36 }
  - timeSec: 0.85
    body: { shin: 2.5, thigh: 0, lean: -3 }
    arms: { flexion: 82 }
  - timeSec: 1.25
    body: { shin: 4, thigh: 1, lean: 4 }
    arms: { flexion: 34 }
  - timeSec: 1.48
    body: { shin: 10, thigh: 30, lean: 43, neck: -10 }
    arms: { flexion: 25 }
