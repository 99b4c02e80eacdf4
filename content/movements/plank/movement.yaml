id: plank
name: Plank
kind: bodyweight
cues:
  - Elbows under the shoulders
  - Body in one line
  - Squeeze the glutes
  - Breathe steadily
