id: hand-release-push-up
name: Hand-release push-up
kind: bodyweight
cues:
  - Lower until the chest rests
  - Lift the hands clear
  - Plant the hands again
  - Rise as one piece
