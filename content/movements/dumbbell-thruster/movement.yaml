id: dumbbell-thruster
name: Dumbbell thruster
kind: implement
cues:
  - Dumbbells on the shoulders
  - Squat to full depth
  - Drive up fast
  - Finish overhead in one move
