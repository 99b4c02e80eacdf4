id: burpee
name: Burpee
kind: bodyweight
cues:
  - Hands to the floor
  - Jump the feet back
  - Jump the feet in
  - Stand and jump
