id: loaded-step-up
name: Loaded step-up
kind: climb
cues:
  - Tighten the pack
  - Whole foot on the box
  - Stand tall at the top
  - Change the lead leg often
