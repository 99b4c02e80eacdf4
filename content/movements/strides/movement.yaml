id: strides
name: Strides
kind: cardio
cues:
  - Build speed smoothly
  - Lift the knees
  - Stay fast but relaxed
  - Ease down to a walk
