id: suitcase-carry
name: Suitcase carry
kind: implement
cues:
  - One weight at your side
  - Keep the shoulders level
  - Do not lean
  - Walk a straight line
