id: sandbag-carry
name: Sandbag carry
kind: implement
cues:
  - Hug the bag high
  - Keep the ribs down
  - Take short steps
  - Keep breathing
