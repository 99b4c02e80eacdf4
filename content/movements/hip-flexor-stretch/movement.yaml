id: hip-flexor-stretch
name: Hip flexor stretch
kind: mobility
cues:
  - Kneel on one knee
  - Tuck the pelvis under
  - Ease the hips forward
  - Breathe slowly
