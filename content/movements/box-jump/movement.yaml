id: box-jump
name: Box jump
kind: bodyweight
cues:
  - Load the hips, arms back
  - Jump with both feet
  - Land softly
  - Stand tall, then step down
