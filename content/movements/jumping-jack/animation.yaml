durationSec: 1.1
repeatCount: 3
anchor: hips
handShape: open
hasFrontView: true
isExplosive: true
rules: [leavesGround, trunkUpright, kneesFollowToes]
keyframes:
  - timeSec: 0
    body: { x: 0.04, y: 0.925, lean: 3 }
    feet: { z: 0.075, pitch: 6, yaw: 10 }
    arms: { flexion: 4, abduction: 8 }
  - timeSec: 0.12
    name: narrow
    body: { y: 0.975 }
    feet: { pitch: 24 }
    arms: { abduction: 30 }
  - timeSec: 0.275
    name: flight
    body: { y: 1.03 }
    feet: { y: 0.06, z: 0.21, yaw: 15 }
    arms: { flexion: 0, abduction: 90 }
  - timeSec: 0.43
    name: wide
    body: { y: 0.935 }
    feet: { y: 0, z: 0.35, yaw: 20, kneeYaw: 12 }
    arms: { flexion: -4, abduction: 148 }
  - timeSec: 0.55
    body: { y: 0.885 }
    feet: { pitch: 6 }
    arms: { abduction: 172 }
  - timeSec: 0.67
    from: wide
  - timeSec: 0.825
    from: flight
  - timeSec: 0.98
    from: narrow
