id: hand-release-push-up
name: Hand-release push-up
kind: bodyweight
cues:
  - Lower until the chest rests
  - Lift the hands clear
  - Set them under the shoulders
  - Rise as one piece
