id: kettlebell-swing
name: Kettlebell swing
kind: implement
cues:
  - Hike the bell back
  - Hinge, do not squat
  - Snap the hips forward
  - Let it float to chest height
