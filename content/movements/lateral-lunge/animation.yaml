durationSec: 4
anchor: leftFoot
handSpace: chest
hasFrontView: true
rules: [oneLegStraight, heelsDown, kneesFollowToes, balanced]
keyframes:
  - timeSec: 0
    cue: 1
    name: middle
    feet: { z: 0.48, yaw: 18 }
    rightFoot: { kneeYaw: 28 }
    hands: { pin: 1, x: 0.27, y: -0.1, z: 0.035 }
    elbows: { x: 0, y: -1, z: 0.5 }
  - timeSec: 0.7
    cue: 2
  - timeSec: 1.25
    name: shift
    body: { shin: -5, thigh: 8, lean: 22, z: 0.12, neck: -9 }
    rightFoot: { kneeYaw: 25 }
    hands: { x: 0.285, y: -0.04 }
  - timeSec: 1.9
    cue: 3
    body: { shin: -17, thigh: 20, lean: 40, z: 0.3, neck: -18 }
    rightFoot: { kneeYaw: 2 }
    hands: { x: 0.3, y: 0.02 }
  - timeSec: 2.6
    cue: 4
  - timeSec: 3.25
    from: shift
  - timeSec: 3.8
    from: middle
