id: reverse-lunge
name: Reverse lunge
kind: bodyweight
cues:
  - Take a long step back
  - Lower the back knee
  - Keep the front heel down
  - Drive up to standing
