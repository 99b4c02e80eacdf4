id: split-squat
name: Split squat
kind: implement
cues:
  - Take a long stance
  - Back knee straight down
  - Keep the front heel down
  - Drive through the front foot
