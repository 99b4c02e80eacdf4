id: childs-pose
name: Child's pose
kind: mobility
cues:
  - Start on hands and knees
  - Sit back toward the heels
  - Reach the arms long
  - Breathe into your back
