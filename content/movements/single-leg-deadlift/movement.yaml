id: single-leg-deadlift
name: Single-leg deadlift
kind: implement
cues:
  - Soften the standing knee
  - Reach the free leg back
  - Keep the hips level
  - Stand up slowly
