id: goblet-squat
name: Goblet squat
kind: implement
cues:
  - Hold the bell at your chest
  - Knees follow the toes
  - Elbows inside the knees
  - Stand tall
