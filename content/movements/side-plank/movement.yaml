id: side-plank
name: Side plank
kind: bodyweight
cues:
  - Elbow under the shoulder
  - Stack the feet
  - Lift the hips high
  - Keep the neck long
