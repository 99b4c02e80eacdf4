id: dumbbell-press
name: Dumbbell press
kind: implement
cues:
  - Start at the shoulders
  - Keep the ribs down
  - Press straight overhead
  - Lower under control
