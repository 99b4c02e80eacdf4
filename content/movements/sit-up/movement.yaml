id: sit-up
name: Sit-up
kind: bodyweight
cues:
  - Knees bent, feet flat
  - Curl up from the chest
  - Sit all the way up
  - Lower under control
