id: jump-squat
name: Jump squat
kind: bodyweight
cues:
  - Dip to a half squat
  - Jump as high as you can
  - Land softly
  - Knees follow the toes
