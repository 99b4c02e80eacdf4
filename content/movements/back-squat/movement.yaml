id: back-squat
name: Back squat
kind: barbell
isMaxTracked: true
cues:
  - Brace before you descend
  - Sit between your heels
  - Hips below knees
  - Drive the floor away
