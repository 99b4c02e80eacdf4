id: push-press
name: Push press
kind: barbell
isMaxTracked: true
cues:
  - Dip with a tall chest
  - Drive with the legs
  - Finish with the arms
  - Catch with soft knees
