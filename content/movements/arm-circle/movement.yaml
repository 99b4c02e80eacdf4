id: arm-circle
name: Arm circle
kind: mobility
cues:
  - Stand tall
  - Keep the arms long
  - Draw big, slow circles
  - Keep the ribs down
