id: calf-stretch
name: Calf stretch
kind: mobility
cues:
  - Step one foot well back
  - Keep that heel down
  - Lean toward the wall
  - Breathe slowly
