durationSec: 4
handShape: open
rules: [balanced, heelsDown, kneesFollowToes, hipsBelowKnees, standsTall]
keyframes:
  - timeSec: 0
    cue: 1
    name: top
    feet: { z: 0.2, yaw: 22 }
  - timeSec: 0.7
    cue: 2
  - timeSec: 1.4
    name: middle
    body: { shin: 27, thigh: 54, lean: 28, neck: -10 }
    arms: { flexion: 88, elbow: 6 }
  - timeSec: 2
    cue: 3
    body: { shin: 37, thigh: 98, lean: 34, neck: -18 }
    arms: { flexion: 126, abduction: 2 }
  - timeSec: 2.5
    cue: 4
  - timeSec: 3
    from: middle
  - timeSec: 3.6
    from: top
