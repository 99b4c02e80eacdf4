id: cat-cow
name: Cat-cow
kind: mobility
cues:
  - Start on hands and knees
  - Breathe out, round the back
  - Breathe in and arch
  - Move slowly
