id: jumping-jack
name: Jumping jack
kind: bodyweight
cues:
  - Start tall, feet together
  - Jump the feet wide
  - Swing the arms overhead
  - Land lightly
