id: wall-sit
name: Wall sit
kind: bodyweight
cues:
  - Back flat on the wall
  - Thighs level with the floor
  - Knees over the ankles
  - Breathe steadily
