id: mountain-climber
name: Mountain climber
kind: bodyweight
cues:
  - Start in a high plank
  - Drive one knee forward
  - Keep the hips low
  - Change legs quickly
