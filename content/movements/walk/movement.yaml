id: walk
name: Walk
kind: cardio
cues:
  - Stand tall
  - Let the arms swing
  - Roll from heel to toe
  - Breathe easily
