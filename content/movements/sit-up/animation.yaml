durationSec: 4.2
anchor: hips
handSpace: chest
hasSpineMotion: true
rules: [spineCurls, sitsUp, heelsDown]
keyframes:
  - timeSec: 0
    cue: 1
    name: floor
    body: { y: 0.128, lean: -92, neck: -1 }
    feet: { x: 0.6, yaw: 4 }
    leftHand: { pin: 1, x: 0.135, y: -0.03, z: -0.1 }
    rightHand: { pin: 1, x: 0.17, y: -0.06, z: -0.1 }
    elbows: { x: 0.8, y: -1, z: 0.3 }
  - timeSec: 0.7
    cue: 2
  - timeSec: 1.25
    name: curl
    body: { y: 0.13, lean: -84, bend: 42, neck: 14 }
  - timeSec: 2
    cue: 3
    body: { y: 0.116, lean: -14, bend: 26, neck: 0 }
  - timeSec: 2.5
    cue: 4
  - timeSec: 3.4
    from: curl
  - timeSec: 4
    from: floor
