id: calf-raise
name: Calf raise
kind: bodyweight
cues:
  - Keep the knees straight
  - Rise onto the big toes
  - Pause at the top
  - Lower slowly
