id: box-step-up
name: Box step-up
kind: implement
cues:
  - Whole foot on the box
  - Lean over the front foot
  - Stand tall at the top
  - Step down quietly
