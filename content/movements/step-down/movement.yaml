id: step-down
name: Step-down
kind: bodyweight
cues:
  - Stand on a low box
  - Lower for three seconds
  - Knee follows the toes
  - Tap the floor and return
