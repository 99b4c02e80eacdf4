id: inverted-row
name: Inverted row
kind: bodyweight
cues:
  - Hang under a low bar
  - Body in one line
  - Pull the chest to the bar
  - Lower to long arms
