id: dumbbell-row
name: Dumbbell row
kind: implement
cues:
  - Hinge with a flat back
  - Pull the elbows to the hips
  - Pause at the top
  - Lower slowly
