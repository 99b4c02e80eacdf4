id: dip
name: Dip
kind: bodyweight
cues:
  - Start on straight arms
  - Lean slightly forward
  - Elbows to a right angle
  - Press back to the top
