id: uphill-hike
name: Uphill hike
kind: climb
cues:
  - Take short, steady steps
  - Plant the whole foot
  - Lean from the ankles
  - Keep your breathing even
