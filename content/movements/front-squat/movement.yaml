id: front-squat
name: Front squat
kind: barbell
isMaxTracked: true
cues:
  - Elbows high, bar on shoulders
  - Sit straight down
  - Chest stays tall
  - Lead up with the elbows
