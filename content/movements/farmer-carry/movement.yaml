id: farmer-carry
name: Farmer carry
kind: implement
cues:
  - Grip hard
  - Stand tall
  - Take short, quick steps
  - Keep the weights still
