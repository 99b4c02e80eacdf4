id: pull-up
name: Pull-up
kind: bodyweight
cues:
  - Start from a full hang
  - Pull the elbows down
  - Chin over the bar
  - Lower all the way
