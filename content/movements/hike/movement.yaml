id: hike
name: Hike
kind: cardio
cues:
  - Settle into an all-day pace
  - Look a few steps ahead
  - Shorter steps on slopes
  - Eat and drink on the move
