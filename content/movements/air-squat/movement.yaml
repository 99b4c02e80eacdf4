id: air-squat
name: Air squat
kind: bodyweight
cues:
  - Feet shoulder-width apart
  - Reach forward, sit down
  - Keep the heels down
  - Stand all the way up
