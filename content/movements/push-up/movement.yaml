id: push-up
name: Push-up
kind: bodyweight
cues:
  - Hands under the shoulders
  - Body in one line
  - Chest close to the floor
  - Press to straight arms
