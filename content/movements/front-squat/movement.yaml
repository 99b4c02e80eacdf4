id: front-squat
name: Front squat
kind: barbell
isMaxTracked: true
cues:
  - Bar on shoulders, elbows up
  - Sit straight down
  - Chest stays tall
  - Lead up with the elbows
