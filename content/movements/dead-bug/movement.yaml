id: dead-bug
name: Dead bug
kind: bodyweight
cues:
  - Press the low back down
  - Reach opposite arm and leg
  - Breathe out as you reach
  - Return and change sides
