id: glute-bridge
name: Glute bridge
kind: bodyweight
cues:
  - Heels close to the hips
  - Press through the heels
  - Squeeze at the top
  - Lower slowly
