id: bird-dog
name: Bird dog
kind: bodyweight
cues:
  - Start on hands and knees
  - Reach opposite arm and leg
  - Keep the hips level
  - Return and change sides
