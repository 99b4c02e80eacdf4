id: romanian-deadlift
name: Romanian deadlift
kind: barbell
isMaxTracked: true
cues:
  - Soften the knees
  - Push the hips back
  - Bar stays against the legs
  - Squeeze the glutes to stand
