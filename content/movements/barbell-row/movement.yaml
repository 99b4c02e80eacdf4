id: barbell-row
name: Barbell row
kind: barbell
isMaxTracked: true
cues:
  - Hinge with a flat back
  - Pull to the lower ribs
  - Keep the trunk still
  - Lower to long arms
