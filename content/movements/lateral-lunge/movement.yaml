id: lateral-lunge
name: Lateral lunge
kind: bodyweight
cues:
  - Take a wide stance
  - Sit into one hip
  - Keep the other leg straight
  - Push back to the middle
