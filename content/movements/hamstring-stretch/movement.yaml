id: hamstring-stretch
name: Hamstring stretch
kind: mobility
cues:
  - One heel forward, toes up
  - Push the hips back
  - Keep the back long
  - Breathe slowly
